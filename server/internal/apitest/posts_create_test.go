package apitest

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"golang.org/x/text/unicode/norm"

	"degul.app/server/internal/apigen"
)

func (c *testClient) createPostFrom(t *testing.T, input apigen.PostInput) apigen.Post {
	t.Helper()
	return decodeBody[apigen.Post](t, c.post(t, "/posts", input), http.StatusCreated)
}

func (c *testClient) createPost(t *testing.T) apigen.Post {
	t.Helper()
	return c.createPostFrom(t, apigen.PostInput{Text: "Got the rare one!"})
}

func TestCreatePost_NormalizesText(t *testing.T) {
	t.Parallel()
	member := newTestServer(t).createMember(t)

	post := member.createPostFrom(t, apigen.PostInput{Text: norm.NFD.String(" 키링\r\n입고\n")})

	assert.Equal(t, "키링\n입고", post.Text)
}

func TestCreatePost_RejectsInvalidInput(t *testing.T) {
	t.Parallel()
	member := newTestServer(t).createMember(t)

	for name, testCase := range map[string]struct {
		input         object
		expectedField string
		expectedCode  apigen.FieldErrorCode
	}{
		"missing text":    {object{}, "text", "required"},
		"stacked marks":   {object{"text": "a" + strings.Repeat("\u0301", 7000)}, "text", "too_long"},
		"NUL byte":        {object{"text": "a\x00"}, "text", "invalid"},
		"five images":     {object{"text": "a", "images": make([]string, 5)}, "images", "too_many"},
		"external image":  {object{"text": "a", "images": []string{"https://example.com/a.jpg"}}, "images", "invalid"},
		"unknown kind":    {object{"text": "a", "kind": "advert"}, "kind", "invalid"},
		"unknown store":   {object{"text": "a", "storeId": uuid.New()}, "storeId", "not_found"},
		"missing storeId": {object{"text": "a", "kind": "store"}, "storeId", "invalid"},
	} {
		t.Run(name, func(t *testing.T) {
			response := member.post(t, "/posts", testCase.input)

			assertFieldError(t, response, testCase.expectedField, testCase.expectedCode)
		})
	}
}

func TestCreatePost_KeepsImageOrder(t *testing.T) {
	t.Parallel()
	member := newTestServer(t).createMember(t)
	first, second := member.uploadImage(t), member.uploadImage(t)

	post := member.createPostFrom(t, apigen.PostInput{Text: "Hello", Images: []string{second.URL, first.URL}})

	assert.Equal(t, []string{second.URL, first.URL}, post.Images)
}

func TestCreatePost_RejectsImageOfOtherMember(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	upload := server.createMember(t).uploadImage(t)

	response := server.createMember(t).post(t, "/posts", apigen.PostInput{Text: "Hello", Images: []string{upload.URL}})

	assertFieldError(t, response, "images", "not_found")
}

func TestCreatePost_RejectsImageOfOtherPost(t *testing.T) {
	t.Parallel()
	member := newTestServer(t).createMember(t)
	input := apigen.PostInput{Text: "Hello", Images: []string{member.uploadImage(t).URL}}
	member.createPostFrom(t, input)

	response := member.post(t, "/posts", input)

	assertFieldError(t, response, "images", "not_found")
}

func TestCreatePost_RejectsRepeatedImage(t *testing.T) {
	t.Parallel()
	member := newTestServer(t).createMember(t)
	imageURL := member.uploadImage(t).URL

	response := member.post(t, "/posts", apigen.PostInput{Text: "Hello", Images: []string{imageURL, imageURL}})

	assertFieldError(t, response, "images", "not_found")
}

func TestCreatePost_IgnoresOriginOfImageURL(t *testing.T) {
	t.Parallel()
	member := newTestServer(t).createMember(t)
	upload := member.uploadImage(t)
	previousURL := strings.Replace(upload.URL, member.baseURL, "https://previous.example", 1)

	post := member.createPostFrom(t, apigen.PostInput{Text: "Hello", Images: []string{previousURL}})

	assert.Equal(t, []string{upload.URL}, post.Images)
}

func TestCreatePost_AcceptsFourImages(t *testing.T) {
	t.Parallel()
	member := newTestServer(t).createMember(t)
	imageURLs := member.uploadImages(t, 4)

	post := member.createPostFrom(t, apigen.PostInput{Text: "Hello", Images: imageURLs})

	assert.Equal(t, imageURLs, post.Images)
}

func TestCreatePost_ReferencesTaggedStore(t *testing.T) {
	t.Parallel()
	_, store, member := newStoreScenario(t)

	post := member.createPostFrom(t, apigen.PostInput{Text: "Hello", StoreID: &store.ID})

	assert.Equal(t, &apigen.StoreReference{ID: store.ID, OwnerID: store.OwnerID, Name: store.Name}, post.Store)
}
