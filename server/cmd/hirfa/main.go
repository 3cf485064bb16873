// Command hirfa is the production server and its operator commands.
package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/signal"
	"syscall"
)

const usage = `usage:
  hirfa serve                    migrate the database and serve the API
  hirfa grant-reviewer EMAIL     give an account the reviewer role
  hirfa revoke-reviewer EMAIL    take the reviewer role from an account
  hirfa delete-account EMAIL     delete an account, as its owner can in the app`

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runCommand(ctx, os.Args[1:])
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, args []string) error {
	switch {
	case len(args) == 1 && args[0] == "serve":
		return runServer(ctx)
	case len(args) == 2 && args[0] == "grant-reviewer":
		return setReviewerRole(ctx, args[1], true)
	case len(args) == 2 && args[0] == "revoke-reviewer":
		return setReviewerRole(ctx, args[1], false)
	case len(args) == 2 && args[0] == "delete-account":
		return deleteAccount(ctx, args[1])
	default:
		return errors.New(usage)
	}
}
