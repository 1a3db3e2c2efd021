version: '2'

linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - depguard
    - errname
    - errorlint
    - exhaustive
    - gocritic
    - revive
    - sloglint
    - testifylint
    - unconvert
    - unparam
    - usestdlibvars
  settings:
    depguard:
      rules:
        release-without-dev:
          files: ['**/cmd/**', '**/internal/**', '!$test']
          deny:
            - pkg: tallybox/server/dev
              desc: stand-ins are not linked into the release
    errcheck:
      exclude-functions:
        - (*github.com/gorilla/websocket.Conn).Close
        - (*os.File).Close
        - (io.ReadCloser).Close
        - (net.Conn).Close
    exhaustive:
      check: [switch, map]

formatters:
  enable:
    - gofmt
    - goimports
  settings:
    goimports:
      local-prefixes: [tallybox/server]
