version: '2'

linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - gocritic
    - lll
    - modernize
    - nilnil
    - noctx
    - revive
    - testifylint
    - thelper
    - unconvert
    - unparam
  settings:
    lll:
      line-length: 130
    depguard:
      rules:
        production:
          files: ['**/cmd/**', '**/internal/**', '!$test']
          deny:
            - { pkg: degul.app/server/dev, desc: production code must not contain stand-ins }
        domain:
          files: ['**/internal/**', '!**/internal/app/**', '!**/internal/httpapi/**', '!$test']
          deny:
            - { pkg: degul.app/server/internal/apigen, desc: only httpapi knows the wire format }
            - {
                pkg: degul.app/server/internal/httpapi,
                desc: imports point from httpapi to the domain,
              }
  exclusions:
    presets: [std-error-handling]
    rules:
      - { path: _test\.go, linters: [unparam] }
      # openapi.yaml documents the handlers.
      - { path: internal/httpapi/, linters: [revive], text: 'exported method API\.' }

formatters:
  enable: [gofumpt, goimports]
  settings:
    goimports:
      local-prefixes: [degul.app/server]
