// Package scratch provides the temporary files that hold uploads until they are complete.
package scratch

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"time"
)

// abandonedAge is far beyond the pause after which an upload is ended.
const abandonedAge = 24 * time.Hour

// Directory holds temporary files.
type Directory struct {
	path string
}

// Open creates the directory at path if it is missing, and checks that it is writable.
func Open(path string) (*Directory, error) {
	if err := os.MkdirAll(path, 0o750); err != nil {
		return nil, err
	}
	directory := &Directory{path: path}
	file, err := directory.CreateFile()
	if err != nil {
		return nil, err
	}
	Discard(file)
	return directory, nil
}

// CreateFile returns a new empty file. The caller passes it to Discard.
func (d *Directory) CreateFile() (*os.File, error) {
	file, err := os.CreateTemp(d.path, "upload-")
	if err != nil {
		return nil, fmt.Errorf("create temporary file: %w", err)
	}
	return file, nil
}

// Discard closes and removes file. It ignores errors: the file may have been closed and renamed,
// and RemoveAbandoned handles one that stays.
func Discard(file *os.File) {
	_ = file.Close()
	_ = os.Remove(file.Name())
}

// RemoveAbandoned removes the files that a killed process left.
func (d *Directory) RemoveAbandoned(ctx context.Context) error {
	entries, err := os.ReadDir(d.path)
	if err != nil {
		return err
	}
	for _, entry := range entries {
		if ctx.Err() != nil {
			return ctx.Err()
		}
		info, err := entry.Info()
		if err == nil && time.Since(info.ModTime()) > abandonedAge {
			err = os.Remove(filepath.Join(d.path, entry.Name()))
		}
		if err != nil && !errors.Is(err, fs.ErrNotExist) {
			return err
		}
	}
	return nil
}
