package apitest

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"degul.app/server/internal/apigen"
)

func TestPostSharePage_HasOpenGraphTags(t *testing.T) {
	t.Parallel()
	author := newTestServer(t).createMember(t)
	post := author.createPostFrom(t, apigen.PostInput{Text: "Hello", Images: []string{author.uploadImage(t).URL}})

	page := author.readPage(t, "/p/"+post.ID.String())

	assert.Contains(t, page, `<meta property="og:title" content="`+post.Author.Nickname+`">`)
	assert.Contains(t, page, `<meta property="og:description" content="Hello">`)
	assert.Contains(t, page, `<meta property="og:image" content="`+post.Images[0]+`">`)
}

func TestPostSharePage_LinksToApp(t *testing.T) {
	t.Parallel()
	server, post, _ := newPostScenario(t)

	page := server.visitor.readPage(t, "/p/"+post.ID.String())

	assert.Contains(t, page, `href="degul://p/`+post.ID.String()+`">Open in Degul</a>`)
}

func TestPostSharePage_EscapesText(t *testing.T) {
	t.Parallel()
	author := newTestServer(t).createMember(t)
	post := author.createPostFrom(t, apigen.PostInput{Text: `"><b>bold</b>`})

	page := author.readPage(t, "/p/"+post.ID.String())

	assert.NotContains(t, page, "<b>")
}

func TestPostSharePage_ShowsDeletedUser(t *testing.T) {
	t.Parallel()
	server, post, author := newPostScenario(t)

	author.deleteAccount(t, nil)

	assert.Contains(t, server.visitor.readPage(t, "/p/"+post.ID.String()), "<h1>Deleted user</h1>")
}

func TestStoreSharePage_HasOpenGraphTags(t *testing.T) {
	t.Parallel()
	server, store, _ := newStoreScenario(t)

	page := server.visitor.readPage(t, "/s/"+store.ID.String())

	assert.Contains(t, page, `<meta property="og:title" content="Orbit Capsules">`)
}

func TestStoreSharePage_LinksToApp(t *testing.T) {
	t.Parallel()
	server, store, _ := newStoreScenario(t)

	page := server.visitor.readPage(t, "/s/"+store.ID.String())

	assert.Contains(t, page, `href="degul://s/`+store.ID.String()+`">Open in Degul</a>`)
}
