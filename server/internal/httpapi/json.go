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

func (jsonCodec) MarshalWrite(w io.Writer, value any) error {
	return goccyjson.NewEncoder(w).Encode(value)
}

func (jsonCodec) UnmarshalRead(r io.Reader, value any) error {
	return json.NewDecoder(r).Decode(value)
}
