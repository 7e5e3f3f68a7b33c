name: Set up
description: Node, the dependencies and the build, shared by every job

runs:
  using: composite
  steps:
    - uses: actions/setup-node@v4
      with:
        node-version: 20
    - run: npm run prepare
      shell: bash
