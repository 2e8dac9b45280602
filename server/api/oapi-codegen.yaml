package: api
output: api.gen.go
generate:
  models: true
  fiber-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  # The WebSocket's messages are schemas that no path refers to.
  skip-prune: true
