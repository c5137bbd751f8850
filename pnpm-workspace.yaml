packages:
  - app
  - api
  - core

nodeLinker: hoisted

ignoredBuiltDependencies:
  - bcrypt
  - esbuild
  - unrs-resolver
