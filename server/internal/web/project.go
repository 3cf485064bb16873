package web

import (
	"bytes"
	"strings"

	"hirfa/internal/domain"
)

var projectPage = MustParsePage(templateFiles, "templates/project.gohtml")

// RenderProjectPage returns a project's public page. Open Graph needs its URLs to start with publicURL.
func RenderProjectPage(project *domain.Project, publicURL string) (*bytes.Buffer, error) {
	imageURL := project.ImageURL
	if strings.HasPrefix(imageURL, domain.ImagePathPrefix) {
		imageURL = publicURL + imageURL
	}
	return projectPage.Render(English, map[string]any{
		"Project":       project,
		"PageURL":       publicURL + "/projects/" + project.ID.String(),
		"ImageURL":      imageURL,
		"RaisedPercent": project.RaisedMinor * 100 / project.GoalMinor,
		"IsLive":        project.Status == domain.ProjectStatusLive,
	})
}
