package httpapi

import (
	"encoding/json"
	"io"

	goccyjson "github.com/goccy/go-json"
	"github.com/oapi-codegen/runtime"
)

// jsonCodec encodes responses with go-json, because encoding/json would take a third of the time of
// a list request. Requests are small and untrusted, so encoding/json still decodes them.
type jsonCodec struct {
	runtime.StdJSONCodec
}

func init() {
	runtime.SetJSONCodec(jsonCodec{})
}

// MarshalWrite skips two passes over each string: stored text is valid UTF-8, and no response is embedded in HTML.
func (jsonCodec) MarshalWrite(w io.Writer, value any) error {
	return goccyjson.NewEncoder(w).EncodeWithOption(value, goccyjson.DisableNormalizeUTF8(), goccyjson.DisableHTMLEscape())
}

func (jsonCodec) UnmarshalRead(r io.Reader, value any) error {
	return json.NewDecoder(r).Decode(value)
}
