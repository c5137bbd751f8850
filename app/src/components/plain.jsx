// The elements that cards and chips are made of. Their web twins are what keeps a Mood switch quick in a browser.
export { Pressable as PlainPressable, Text as PlainText, View as PlainView } from "react-native";
