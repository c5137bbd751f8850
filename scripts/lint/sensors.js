// The app has no use for a camera, a microphone or a motion sensor, and each could tell how a person feels.
const message = "The app uses no camera, microphone or motion sensor. See docs/never-infers.md.";

const PACKAGES = "/camera|sensor|image-picker|audio|microphone|voice|speech|face-detect|webrtc|health|shake|^expo-av/i";

const NAMES = [
  "mediaDevices|(webkit|moz)?[gG]etUserMedia|getDisplayMedia|MediaRecorder|ImageCapture|FaceDetector|(webkit)?SpeechRecognition",
  "Device(Motion|Orientation)(Event)?|(on)?device(motion|orientation(absolute)?)",
  "Accelerometer|Gyroscope|Magnetometer|Pedometer|(LinearAcceleration|Gravity|AmbientLight|(Absolute|Relative)Orientation)Sensor",
  // Reanimated and expo-location read sensors too.
  "useAnimatedSensor|SensorType|(un)?registerSensor|initializeSensor|(get|watch)HeadingAsync|\\w*MotionActivity\\w*",
].join("|");

const selectors = [
  `:matches(ImportDeclaration, ImportExpression, ExportNamedDeclaration, ExportAllDeclaration) > Literal.source[value=${PACKAGES}]`,
  `CallExpression[callee.name="require"] > Literal[value=${PACKAGES}]`,
  `Identifier[name=/^(${NAMES})$/]`,
  `Literal[value=/^(${NAMES})$/]`,
];

// A later setting of a rule replaces an earlier one, so this keeps to a rule that layers.js does not set.
export const sensorRules = [
  {
    files: ["{app,core}/**/*.{js,jsx,mjs}"],
    ignores: ["*/test/**"],
    rules: { "no-restricted-syntax": ["error", ...selectors.map((selector) => ({ selector, message }))] },
  },
];
