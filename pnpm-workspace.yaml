packages:
  - apps/*
  - packages/*

# npm reads the root package.json when it installs from a git address, and refuses `workspace:` there.
overrides:
  '@pilfer/shared': 'workspace:*'
