package: httpapi
output: internal/httpapi/routes.gen.go
generate:
  gin-server: true
additional-imports:
  - { alias: ., package: nightjar/api }
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [VIP, OTP, FAQ, DJ, QR]
