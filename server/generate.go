// Package server holds the code generation commands of the Nightjar server.
package server

//go:generate go run ./api/bundle
//go:generate go tool -modfile=tools/go.mod oapi-codegen -config api/models.config.yaml api/openapi.yaml
//go:generate go tool -modfile=tools/go.mod oapi-codegen -config api/routes.config.yaml api/openapi.yaml
//go:generate go tool -modfile=tools/go.mod sqlc generate
