package: api
output: server.gen.go
generate:
  echo5-server: true
  strict-server: true
  embedded-spec: true
additional-imports:
  - { alias: ., package: hirfa/internal/domain }
output-options:
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
  prefer-skip-optional-pointer: true
