package: domain
output: models.gen.go
generate:
  models: true
compatibility:
  always-prefix-enum-values: true
output-options:
  skip-prune: true
  exclude-schemas: [OpPayloads]
  name-normalizer: ToCamelCaseWithInitialisms
  prefer-skip-optional-pointer: true
  type-mapping:
    string:
      formats:
        date: { type: civil.Date, import: cloud.google.com/go/civil }
