package web

import (
	"html"
	"maps"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestPrivacyPageShowsEverySectionOfEachLanguage(t *testing.T) {
	files, err := privacyFiles.ReadDir("privacy")
	require.NoError(t, err)

	for _, file := range files {
		language := strings.TrimSuffix(file.Name(), ".json")
		t.Run(language, func(t *testing.T) {
			policy, err := loadPolicy(language)
			require.NoError(t, err)
			page, err := RenderPrivacyPage(language, "help@example.org")
			require.NoError(t, err)

			assert.Contains(t, page.String(), `<html lang="`+language+`"`)
			assert.ElementsMatch(t, privacySectionKeys, slices.Collect(maps.Keys(policy.Sections)))
			for _, section := range policy.Sections {
				assert.Contains(t, html.UnescapeString(page.String()), section.Body)
			}
		})
	}
}

func TestPrivacyPageIsEnglishForUnknownLanguage(t *testing.T) {
	for _, language := range []string{"", "xx", "../en"} {
		page, err := RenderPrivacyPage(language, "help@example.org")

		require.NoError(t, err)
		assert.Contains(t, page.String(), `<html lang="en" dir="ltr">`)
	}
}

func TestAccountDeletionPageGivesStepsAndSupportAddress(t *testing.T) {
	page, err := RenderAccountDeletionPage(English, "help@example.org")

	require.NoError(t, err)
	assert.Contains(t, page.String(), "<h1>Deleting your account</h1>")
	assert.Contains(t, page.String(), "type DELETE")
	assert.Contains(t, page.String(), `href="mailto:help@example.org"`)
}
