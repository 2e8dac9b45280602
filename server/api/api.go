// Package api holds the OpenAPI description of the HTTP API and the types generated from it.
package api

import _ "embed"

//go:generate go tool oapi-codegen -config oapi-codegen.yaml openapi.yaml

// Specification is the content of openapi.yaml.
//
//go:embed openapi.yaml
var Specification []byte
