// Package web renders the server's HTML pages in one layout.
package web

import (
	"bytes"
	"embed"
	"html/template"
	"io/fs"
)

//go:embed templates
var templateFiles embed.FS

var layout = template.Must(template.New("layout.gohtml").
	Funcs(template.FuncMap{"formatAmount": formatAmount}).
	ParseFS(templateFiles, "templates/layout.gohtml", "templates/style.css"))

// The pages that take no data.
var (
	CheckoutSuccessPage = MustParsePage(templateFiles, "templates/checkout_success.gohtml")
	CheckoutCancelPage  = MustParsePage(templateFiles, "templates/checkout_cancel.gohtml")
	ProjectNotFoundPage = MustParsePage(templateFiles, "templates/project_not_found.gohtml")
)

// English is the language of the pages that have no translations.
const English = "en"

// Page is a template inside the layout.
type Page struct {
	template *template.Template
}

// MustParsePage parses a file that defines the templates "title", "content" and optionally "head".
func MustParsePage(files fs.FS, path string) Page {
	return Page{template.Must(template.Must(layout.Clone()).ParseFS(files, path))}
}

// Render returns the page's HTML. language sets its lang and dir attributes.
func (p Page) Render(language string, data any) (*bytes.Buffer, error) {
	direction := "ltr"
	if language == "ar" || language == "ur" {
		direction = "rtl"
	}
	var html bytes.Buffer
	err := p.template.Execute(&html, map[string]any{"Language": language, "Direction": direction, "Data": data})
	return &html, err
}
