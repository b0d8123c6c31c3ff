// Command bundle merges the per-area OpenAPI fragments into one OpenAPI file.
package main

import (
	"bytes"
	"fmt"
	"log"
	"os"
	"path/filepath"
	"strings"

	"go.yaml.in/yaml/v3"
)

const (
	fragmentPattern = "api/spec/*.yaml"
	outputFile      = "api/openapi.yaml"
	generatedHeader = "# Code generated from " + fragmentPattern + " by api/bundle. DO NOT EDIT.\n"
)

func main() {
	if err := bundleFragments(); err != nil {
		log.Fatal(err)
	}
}

func bundleFragments() error {
	fragmentFiles, err := filepath.Glob(fragmentPattern)
	if err != nil {
		return err
	}
	document := &yaml.Node{Kind: yaml.MappingNode}
	for _, fragmentFile := range fragmentFiles {
		content, err := os.ReadFile(fragmentFile)
		if err != nil {
			return err
		}
		var fragment yaml.Node
		if err := yaml.Unmarshal(content, &fragment); err != nil {
			return fmt.Errorf("parse %s: %w", fragmentFile, err)
		}
		if err := mergeNodes(document, fragment.Content[0]); err != nil {
			return fmt.Errorf("merge %s: %w", fragmentFile, err)
		}
	}
	addConstantNames(findValue(findValue(findValue(document, "components"), "schemas"), "ErrorCode"))
	output := bytes.NewBufferString(generatedHeader)
	encoder := yaml.NewEncoder(output)
	encoder.SetIndent(2)
	if err := encoder.Encode(document); err != nil {
		return err
	}
	return os.WriteFile(outputFile, output.Bytes(), 0o600)
}

// mergeNodes merges mappings by key and concatenates sequences, which lets each area add its
// values to the ErrorCode enum. A scalar that two fragments define is an error.
func mergeNodes(target, source *yaml.Node) error {
	if target.Kind != source.Kind || target.Kind == yaml.ScalarNode {
		return fmt.Errorf("line %d: another fragment defines the same key", source.Line)
	}
	if target.Kind == yaml.SequenceNode {
		target.Content = append(target.Content, source.Content...)
		return nil
	}
	for index := 0; index < len(source.Content); index += 2 {
		key, value := source.Content[index], source.Content[index+1]
		if existingValue := findValue(target, key.Value); existingValue == nil {
			target.Content = append(target.Content, key, value)
		} else if err := mergeNodes(existingValue, value); err != nil {
			return err
		}
	}
	return nil
}

func findValue(mapping *yaml.Node, key string) *yaml.Node {
	for index := 0; index < len(mapping.Content); index += 2 {
		if mapping.Content[index].Value == key {
			return mapping.Content[index+1]
		}
	}
	return nil
}

// addConstantNames makes oapi-codegen name the constant of SOLD_OUT SoldOut instead of SOLDOUT.
func addConstantNames(enumSchema *yaml.Node) {
	names := &yaml.Node{Kind: yaml.SequenceNode}
	for _, value := range findValue(enumSchema, "enum").Content {
		var name strings.Builder
		for word := range strings.SplitSeq(value.Value, "_") {
			name.WriteString(word[:1] + strings.ToLower(word[1:]))
		}
		names.Content = append(names.Content, &yaml.Node{Kind: yaml.ScalarNode, Value: name.String()})
	}
	enumSchema.Content = append(enumSchema.Content, &yaml.Node{Kind: yaml.ScalarNode, Value: "x-enum-varnames"}, names)
}
