package api

import (
	"bufio"
	"context"
	"encoding/csv"
	"fmt"
	"io"
	"net/http"
	"regexp"
	"strings"

	"github.com/labstack/echo/v5"

	"hirfa/internal/domain"
)

// byteOrderMark makes Excel read the file as UTF-8.
const byteOrderMark = "\uFEFF"

const (
	// A spreadsheet evaluates a cell that starts with formulaOperator, after any cellPadding.
	formulaOperator = `[=+\-@＝＋－＠]`
	cellPadding     = `[\s\pZ"]*`
	// cellBreaks also start a cell in a spreadsheet whose locale does not separate with commas.
	cellBreaks = ";\t\r\n"
)

var (
	leadingFormulaPattern = regexp.MustCompile(`^` + cellPadding + formulaOperator)
	innerFormulaPattern   = regexp.MustCompile(`([` + cellBreaks + `]` + cellPadding + `)(` + formulaOperator + `)`)
)

func (h *handlers) ExportDataset(
	ctx context.Context, request ExportDatasetRequestObject,
) (ExportDatasetResponseObject, error) {
	period, err := domain.NewPeriod(request.Params.From, request.Params.To)
	if err != nil {
		return nil, err
	}
	return csvResponse{
		fileName: fmt.Sprintf("hirfa-%s.csv", request.Dataset),
		readRows: func(writeRow func([]string) error) error {
			return h.Store.ExportDataset(ctx, request.Dataset, request.Params.Currency, period, writeRow)
		},
	}, nil
}

// csvResponse writes each row to the client as readRows produces it.
type csvResponse struct {
	fileName string
	readRows func(writeRow func(cells []string) error) error
}

func (r csvResponse) VisitExportDatasetResponse(writer http.ResponseWriter) error {
	header := writer.Header()
	header.Set(echo.HeaderContentType, "text/csv; charset=utf-8")
	header.Set(echo.HeaderContentDisposition, fmt.Sprintf("attachment; filename=%q", r.fileName))
	err := r.writeBody(writer)
	if err != nil {
		// If no byte was sent yet, the response is a JSON error instead.
		header.Del(echo.HeaderContentType)
		header.Del(echo.HeaderContentDisposition)
	}
	return err
}

func (r csvResponse) writeBody(writer io.Writer) error {
	buffer := bufio.NewWriter(writer)
	if _, err := buffer.WriteString(byteOrderMark); err != nil {
		return err
	}
	encoder := csv.NewWriter(buffer)
	err := r.readRows(func(cells []string) error {
		for index, cell := range cells {
			cells[index] = escapeFormulas(cell)
		}
		return encoder.Write(cells)
	})
	if err != nil {
		return err
	}
	encoder.Flush()
	return buffer.Flush()
}

// escapeFormulas puts an apostrophe before text that a spreadsheet would evaluate.
func escapeFormulas(cell string) string {
	if leadingFormulaPattern.MatchString(cell) {
		cell = "'" + cell
	}
	if strings.ContainsAny(cell, cellBreaks) {
		cell = innerFormulaPattern.ReplaceAllString(cell, "$1'$2")
	}
	return cell
}
