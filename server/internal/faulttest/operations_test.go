package faulttest

import (
	"bytes"
	"crypto/rand"
	"image"
	"image/jpeg"
	"mime/multipart"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"degul.app/server/internal/apigen"
)

func (i *instance) createMember(t *testing.T) *testClient {
	t.Helper()
	session := sendJSON[apigen.Session](t, i.visitor, "POST /auth/platform", apigen.Credential{Token: rand.Text()})
	member := &testClient{Session: session, baseURL: i.visitor.baseURL}
	sendJSON[apigen.User](t, member, "PUT /me", map[string]string{"nickname": uuid.NewString()[:13]})
	return member
}

func (c *testClient) createPost(t *testing.T, imageURLs ...string) apigen.Post {
	t.Helper()
	return sendJSON[apigen.Post](t, c, "POST /posts", apigen.PostInput{Text: "Got the rare one!", Images: imageURLs})
}

func (c *testClient) createComment(t *testing.T, postID uuid.UUID) apigen.Comment {
	t.Helper()
	return sendJSON[apigen.Comment](t, c, "POST /posts/"+postID.String()+"/comments", apigen.CommentInput{Text: "Nice"})
}

func (c *testClient) likePost(t *testing.T, postID uuid.UUID) {
	t.Helper()
	sendJSON[apigen.LikeState](t, c, "POST /posts/"+postID.String()+"/like", map[string]bool{"liked": true})
}

func (c *testClient) uploadImage(t *testing.T) apigen.UploadedImage {
	t.Helper()
	return decodeBody[apigen.UploadedImage](t, c.sendUntilSuccess(t, buildUploadRequest(t)))
}

func buildUploadRequest(t *testing.T) testRequest {
	t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("file", "photo.jpg")
	require.NoError(t, err)
	require.NoError(t, jpeg.Encode(part, image.NewRGBA(image.Rect(0, 0, 16, 16)), nil))
	require.NoError(t, form.Close())
	return testRequest{operation: "POST /media", body: body.Bytes(), contentType: form.FormDataContentType()}
}

func buildDownloadRequest(upload apigen.UploadedImage) testRequest {
	return testRequest{operation: "GET " + strings.TrimPrefix(upload.URL, publicURL)}
}

func (c *testClient) requireImageDownload(t *testing.T, upload apigen.UploadedImage) {
	t.Helper()
	response := c.sendOnce(t, buildDownloadRequest(upload))
	_, err := jpeg.Decode(bytes.NewReader(response.body))
	require.NoError(t, err, "status %d", response.status)
}
