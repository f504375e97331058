package httpapi

import "net/http"

// longJSONResponse is a 200 response that is written from the encoder's pooled buffer. A generated
// response type would first copy the body into a new buffer.
type longJSONResponse struct {
	body any
}

func (r longJSONResponse) VisitListPostsResponse(w http.ResponseWriter) error {
	return r.writeResponse(w)
}

func (r longJSONResponse) VisitListStoresInAreaResponse(w http.ResponseWriter) error {
	return r.writeResponse(w)
}

func (r longJSONResponse) writeResponse(w http.ResponseWriter) error {
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(http.StatusOK)
	return jsonCodec{}.MarshalWrite(w, r.body)
}
