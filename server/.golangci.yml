version: '2'
run:
  allow-parallel-runners: true
linters:
  default: standard
  enable:
    [
      bodyclose,
      depguard,
      errorlint,
      gocritic,
      modernize,
      nilerr,
      revive,
      rowserrcheck,
      testifylint,
      unconvert,
      usetesting,
    ]
  settings:
    depguard:
      rules:
        production:
          files: ['**/server/internal/**', '**/server/cmd/**', '!$test']
          deny:
            - { pkg: hirfa/dev, desc: Only tests import from dev/. }
        domain:
          files: ['**/internal/domain/**', '!$test']
          deny:
            - { pkg: hirfa/internal, desc: domain imports no other layer. }
            - { pkg: gorm.io, desc: domain performs no I/O. }
        store:
          files: ['**/internal/store/**', '!$test']
          deny:
            - { pkg: hirfa/internal/api, desc: Imports run from api to store. }
            - { pkg: github.com/labstack, desc: store does not depend on HTTP. }
  exclusions:
    presets: [std-error-handling]
formatters:
  enable: [gci, golines]
  settings:
    gci:
      sections: [standard, default, localmodule]
    golines:
      max-len: 120
