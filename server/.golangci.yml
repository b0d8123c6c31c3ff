version: '2'
run:
  allow-parallel-runners: true
linters:
  default: standard
  enable: [bodyclose, depguard, errorlint, gosec, misspell, nilerr, revive, testifylint, unconvert]
  settings:
    depguard:
      rules:
        production:
          files: ['!$test', '!**/server/dev/**', '!**/internal/testutil/**']
          deny:
            - { pkg: nightjar/dev, desc: production code contains no stand-in }
            - { pkg: nightjar/internal/testutil, desc: production code contains no test code }
        features:
          files: ['**/internal/**', '!$test', '!**/internal/httpapi/**', '!**/internal/app/**', '!**/internal/testutil/**']
          deny:
            - { pkg: github.com/gin-gonic/gin, desc: Gin types stay in httpapi }
            - { pkg: nightjar/internal/httpapi, desc: imports point from httpapi to the features }
        handlers:
          files: ['**/internal/httpapi/**', '!$test']
          deny:
            - { pkg: nightjar/internal/database/sqlc, desc: a handler calls a service }
  exclusions:
    presets: [std-error-handling, common-false-positives]
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [nightjar]
