// react-native-web's own also handle layout events, gestures and style objects, which costs more than drawing the element.
import { useImperativeHandle, useRef } from "react";

export function PlainView({ testID, className = "", ...props }) {
  return <div data-testid={testID} className={`plain-view ${className}`} {...props} />;
}

export function PlainPressable({ ref, testID, onPress, className, ...props }) {
  const button = useRef(null);
  useImperativeHandle(ref, () => ({ measure: (give) => give(button.current.offsetLeft, button.current.offsetTop, button.current.offsetWidth) }), []);
  return (
    <button
      ref={button}
      type="button"
      data-testid={testID}
      onClick={onPress}
      className={`plain-view select-none touch-manipulation ${className}`}
      {...props}
    />
  );
}

const CLAMPS = { 1: "truncate", 2: "line-clamp-2", 3: "line-clamp-3" };

export function PlainText({ testID, numberOfLines, selectable, allowFontScaling: _scales, className, style, ...props }) {
  return (
    <div
      data-testid={testID}
      className={`plain-text ${CLAMPS[numberOfLines] ?? ""} ${selectable ? "select-text" : ""} ${className}`}
      style={style && { ...style, lineHeight: `${style.lineHeight}px` }}
      {...props}
    />
  );
}
