package faulttest

import (
	"net"
	"testing"

	"github.com/stretchr/testify/require"
)

// publicURL stands for a load balancer. It is never requested.
const publicURL = "https://degul.example"

// deployment holds the services that the instances of one test share.
type deployment struct {
	database    *testDatabase
	redis       *testRedis
	bucket      *testBucket
	environment []string
}

func newDeployment(t *testing.T) *deployment {
	t.Helper()
	database, redis, bucket := createDatabase(t), startRedis(t), startBucket(t)

	return &deployment{database: database, redis: redis, bucket: bucket, environment: []string{
		"PUBLIC_URL=" + publicURL,
		"DATABASE_URL=" + database.buildURL(maxPoolSize),
		"REDIS_URL=redis://" + redis.proxy.address.String(),
		"MEDIA_BUCKET_URL=" + bucket.url,
		"TOKEN_SIGNING_KEY=test-signing-key-with-at-least-32-bytes",
		"OPERATOR_NAME=Degul Inc.",
		"OPERATOR_ADDRESS=1 Example-ro, Seoul",
		"OPERATOR_EMAIL=hello@degul.example",
		"RATE_LIMIT_MEMBER_WRITES=0",
		"AWS_ACCESS_KEY_ID=test",
		"AWS_SECRET_ACCESS_KEY=test",
		"AWS_REGION=ap-northeast-2",
		"AWS_EC2_METADATA_DISABLED=true",
		"GORACE=halt_on_error=1",
	}}
}

func listenOnLoopback(t *testing.T) *net.TCPListener {
	t.Helper()
	listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)})
	require.NoError(t, err)
	return listener
}
