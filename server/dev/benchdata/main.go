// Command benchdata generates one benchmark data set and prints the name of its database.
package main

import (
	"context"
	"flag"
	"fmt"

	"degul.app/server/dev/dataset"
	"degul.app/server/internal/cli"
)

var (
	scale = flag.Int("scale", 1, "multiple of 100,000 posts and 5,000 stores")
	seed  = flag.Uint64("seed", 1, "seed of the random generator")
)

func main() {
	flag.Parse()
	cli.RunMain(generateData)
}

func generateData(ctx context.Context) error {
	if *scale < 1 {
		return fmt.Errorf("-scale must be at least 1, received %d", *scale)
	}
	database, err := dataset.New(*scale, *seed).PrepareDatabase(ctx)
	if err != nil {
		return err
	}
	fmt.Println(database.Name())
	return nil
}
