package jobs

import (
	"fmt"
	"log/slog"
	"os"
)

// slogAdapter implements asynq.Logger.
type slogAdapter struct {
	logger *slog.Logger
}

func (a slogAdapter) Debug(arguments ...any) { a.logger.Debug(fmt.Sprint(arguments...)) }
func (a slogAdapter) Info(arguments ...any)  { a.logger.Info(fmt.Sprint(arguments...)) }
func (a slogAdapter) Warn(arguments ...any)  { a.logger.Warn(fmt.Sprint(arguments...)) }
func (a slogAdapter) Error(arguments ...any) { a.logger.Error(fmt.Sprint(arguments...)) }

// Fatal exits, as asynq.Logger requires.
func (a slogAdapter) Fatal(arguments ...any) {
	a.Error(arguments...)
	os.Exit(1)
}
