// Package apigen holds the models and the strict chi interface generated from openapi.yaml.
package apigen

//go:generate go tool -modfile=../../tools/go.mod oapi-codegen -config oapi-codegen.yaml ../../openapi.yaml
