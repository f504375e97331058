package apitest

import (
	"slices"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestLongJSONResponse_HasContentLength(t *testing.T) {
	t.Parallel()
	member := newTestServer(t).createMember(t)
	member.createPostsWithTexts(t, slices.Repeat([]string{strings.Repeat("가", 300)}, 5)...)

	response := member.get(t, "/posts")

	assert.Equal(t, strconv.Itoa(len(response.body)), response.header.Get("Content-Length"))
}
