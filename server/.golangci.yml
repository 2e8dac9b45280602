version: '2'

linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - nilerr
    - unconvert
    - unparam
    - usestdlibvars
    - wastedassign
  settings:
    depguard:
      rules:
        production:
          files: ['**/internal/**', '**/cmd/**']
          deny:
            - pkg: bimmel/server/dev
              desc: the release must build with dev/ deleted
            - pkg: unsafe
              desc: speed comes from plain code
  exclusions:
    presets: [std-error-handling]

formatters:
  enable:
    - gofmt
