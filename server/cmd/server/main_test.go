package main

import (
	"log/slog"
	"os/exec"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestServerRefusesToStartOnBadConfiguration(t *testing.T) {
	t.Setenv("JWT_SECRET", "short")

	require.ErrorContains(t, runServer(slog.New(slog.DiscardHandler)), "JWT_SECRET must have at least 32 bytes")
}

func TestReleaseLinksNoStandIn(t *testing.T) {
	dependencies, err := exec.CommandContext(t.Context(), "go", "list", "-deps", ".").Output()

	require.NoError(t, err)
	require.Contains(t, string(dependencies), "tallybox/server/internal/app")
	for _, devPackage := range []string{"tallybox/server/dev", "miniredis", "go-smtp"} {
		assert.NotContains(t, string(dependencies), devPackage)
	}
}
