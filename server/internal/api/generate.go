// Package api holds the types, the handler interface and the routing that are generated from
// openapi.yaml.
package api

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../openapi.yaml
