package web

import (
	"bytes"
	"embed"
	"encoding/json"
	"fmt"
)

// privacyFiles holds the policy in each language, as <language>.json. The app shows the same files.
//
//go:embed privacy/*.json
var privacyFiles embed.FS

var documentPage = MustParsePage(templateFiles, "templates/document.gohtml")

// The sections of each page, in display order.
var (
	privacySectionKeys = []string{
		"account", "giving", "training", "messages", "visibility", "services", "phone", "retention",
		"deletion", "erased", "kept", "contact",
	}
	deletionSectionKeys = []string{"erased", "kept", "contact"}
)

type document struct {
	Title        string
	Introduction string
	Sections     map[string]struct{ Title, Body string }
	language     string
}

// RenderPrivacyPage returns the whole privacy policy.
func RenderPrivacyPage(language, supportAddress string) (*bytes.Buffer, error) {
	policy, err := loadPolicy(language)
	if err != nil {
		return nil, err
	}
	return policy.render(privacySectionKeys, supportAddress)
}

// RenderAccountDeletionPage returns the part of the privacy policy that covers account deletion.
func RenderAccountDeletionPage(language, supportAddress string) (*bytes.Buffer, error) {
	policy, err := loadPolicy(language)
	if err != nil {
		return nil, err
	}
	policy.Title = policy.Sections["deletion"].Title
	policy.Introduction = policy.Sections["deletion"].Body
	return policy.render(deletionSectionKeys, supportAddress)
}

// loadPolicy returns the policy in language, or in English if language has no file.
func loadPolicy(language string) (document, error) {
	policyJSON, err := privacyFiles.ReadFile("privacy/" + language + ".json")
	if err != nil && language != English {
		return loadPolicy(English)
	}
	policy := document{language: language}
	if err := json.Unmarshal(policyJSON, &policy); err != nil {
		return policy, fmt.Errorf("parse privacy/%s.json: %w", language, err)
	}
	return policy, nil
}

func (d document) render(sectionKeys []string, supportAddress string) (*bytes.Buffer, error) {
	return documentPage.Render(d.language,
		map[string]any{"Document": d, "SectionKeys": sectionKeys, "SupportAddress": supportAddress})
}
