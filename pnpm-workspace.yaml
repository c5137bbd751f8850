packages:
  - app
  - api
  - core

nodeLinker: hoisted

# Every native module ships prebuilt, and the root's own `prepare` script is what calls pnpm.
ignoreScripts: true
