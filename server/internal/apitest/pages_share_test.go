package apitest

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"degul.app/server/internal/apigen"
	"degul.app/server/internal/config"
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

func TestPostSharePage_UsesStoreNameAsHeadingOfStorePost(t *testing.T) {
	t.Parallel()
	owner := newTestServer(t).createMember(t)
	store := owner.createStore(t)
	post := owner.createStorePost(t, store.ID)

	page := owner.readPage(t, "/p/"+post.ID.String())

	assert.Contains(t, page, "<h1>"+store.Name+"</h1>")
}

func TestPostSharePage_ForbidsCaching(t *testing.T) {
	t.Parallel()
	server, post, _ := newPostScenario(t)

	response := server.visitor.getPage(t, "/p/"+post.ID.String())

	assert.Equal(t, "no-store", response.header.Get("Cache-Control"))
}

func TestPostSharePage_LinksToConfiguredAppStores(t *testing.T) {
	t.Parallel()
	server, post, _ := newPostScenario(t, func(s *testServer) {
		s.config.MobileApp = config.MobileApp{AppStoreURL: "https://ios.example/degul", PlayStoreURL: "https://android.example/degul"}
	})

	page := server.visitor.readPage(t, "/p/"+post.ID.String())

	assert.Contains(t, page, `href="https://ios.example/degul"`)
	assert.Contains(t, page, `href="https://android.example/degul"`)
}

func TestPostSharePage_RendersErrorPageWithoutDatabase(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	server.Pool.Close()

	response := server.visitor.getPage(t, "/p/"+uuid.NewString())

	requireStatus(t, response, http.StatusInternalServerError)
	assert.Contains(t, string(response.body), "</html>")
}
