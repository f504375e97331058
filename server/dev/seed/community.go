package seed

import (
	"bytes"
	_ "embed"
	"fmt"
	"time"

	"go.yaml.in/yaml/v3"

	"degul.app/server/internal/accounts"
	"degul.app/server/internal/posts"
)

//go:embed community.yaml
var communityYAML []byte

// community is the content of community.yaml. Records refer to members and stores by name.
type community struct {
	Members []memberRecord
	Stores  []storeRecord
	Posts   []postRecord
}

type memberRecord struct {
	Nickname string
	Provider accounts.Provider
	Token    string
	Avatar   string
}

type storeRecord struct {
	Name        string
	Owner       string
	Age         time.Duration
	Categories  []string
	Position    [2]float64 // Latitude, longitude.
	Address     string
	Description string
	Tags        []string
	Phone       string
	Website     string
	Images      []string
}

type postRecord struct {
	Age    time.Duration
	Author string
	Store  string
	Kind   posts.Kind
	Likes  int
	Images []string
	Text   string
}

func loadCommunity() (community, error) {
	decoder := yaml.NewDecoder(bytes.NewReader(communityYAML))
	decoder.KnownFields(true)

	var content community
	if err := decoder.Decode(&content); err != nil {
		return community{}, fmt.Errorf("decode community.yaml: %w", err)
	}
	return content, nil
}
