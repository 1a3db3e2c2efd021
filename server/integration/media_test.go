package integration

import (
	"bytes"
	"encoding/base64"
	"image"
	"image/gif"
	"image/jpeg"
	"io"
	"net/http"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallybox/server/dev/sample"
	"tallybox/server/internal/api"
)

const maxPhotoBytes = 5 << 20

// onePixelWebP is a lossless image. Go's libraries have no WebP encoder.
const onePixelWebP = "UklGRhoAAABXRUJQVlA4TA0AAAAvAAAAEAcQERGIiP4HAA=="

// buildPaddedPhoto appends zeros, which decoders ignore, to a PNG.
func buildPaddedPhoto(sizeBytes int) []byte {
	photo := make([]byte, sizeBytes)
	copy(photo, sample.BuildPhoto(1))
	return photo
}

func TestPhotoTypeComesFromItsContent(t *testing.T) {
	seller := startServer(t).signIn(sellerEmail)
	var jpegPhoto bytes.Buffer
	require.NoError(t, jpeg.Encode(&jpegPhoto, image.NewGray(image.Rect(0, 0, 8, 8)), nil))
	webpPhoto, err := base64.StdEncoding.DecodeString(onePixelWebP)
	require.NoError(t, err)

	for expectedType, photo := range map[string][]byte{"image/jpeg": jpegPhoto.Bytes(), "image/png": sample.BuildPhoto(1), "image/webp": webpPhoto} {
		seller.withHeader("Content-Type", "text/html").put("/media/a.jpg", photo).requireStatus(http.StatusNoContent)

		actual := seller.get("/media/a.jpg")

		assert.Equal(t, expectedType, actual.header.Get("Content-Type"))
		assert.Equal(t, photo, actual.body)
	}
}

func TestHeadReportsWhetherAPhotoIsStored(t *testing.T) {
	seller := startServer(t).signIn(sellerEmail)
	seller.uploadPhoto("a.png")

	seller.head("/media/a.png").requireStatus(http.StatusOK)
	seller.head("/media/A.png").requireStatus(http.StatusNotFound)
}

func TestHeadReportsAPhotoWhoseFileIsLostAsMissing(t *testing.T) {
	server := startServer(t)
	seller := server.signIn(sellerEmail)
	seller.uploadPhoto("a.png")
	require.NoError(t, os.Remove(server.listMediaFiles()[0]))

	seller.head("/media/a.png").requireStatus(http.StatusNotFound)
}

func TestPhotoIsNotModifiedUntilItIsReplaced(t *testing.T) {
	seller := startServer(t).signIn(sellerEmail)
	seller.uploadPhoto("a.png")
	cachingClient := seller.withHeader("If-None-Match", seller.get("/media/a.png").header.Get("ETag"))

	cachingClient.get("/media/a.png").requireStatus(http.StatusNotModified)
	seller.put("/media/a.png", sample.BuildPhoto(2))
	cachingClient.get("/media/a.png").requireStatus(http.StatusOK)
}

func TestConcurrentReplacementsLeaveOneFileAndOneCharge(t *testing.T) {
	server := startServer(t)
	seller := server.signIn(sellerEmail)

	actual := countConcurrentStatuses(8, func(int) response { return seller.put("/media/a.png", buildPaddedPhoto(10_000)) })

	assert.Equal(t, map[int]int{http.StatusNoContent: 8}, actual)
	assert.Len(t, server.listMediaFiles(), 1)
	assert.Equal(t, 10_000, server.queryInteger(`SELECT used_bytes FROM accounts`))
}

func TestKeyOutsideTheAllowlistIsRefused(t *testing.T) {
	server := startServer(t)
	seller := server.signIn(sellerEmail)

	for _, key := range []string{"..", "..%2Fa.png", "a%2Fb.png", "a%5Cb.png", "a%00.png", "a.png%0A", "%FF.png", ".png", "a.html", strings.Repeat("a", 65)} {
		message := seller.put("/media/"+key, sample.BuildPhoto(1)).requireError(http.StatusUnprocessableEntity, api.ErrorCodeValidationFailed)
		assert.Contains(t, message, "key")
		seller.get("/media/" + key).requireStatus(http.StatusUnprocessableEntity)
		seller.head("/media/" + key).requireStatus(http.StatusUnprocessableEntity)
		server.get("/lists/" + unknownListCode + "/media/" + key).requireStatus(http.StatusUnprocessableEntity)
	}
	server.assertNoUploadRemains()
}

func TestContentThatIsNotAnAcceptedImageIsRefused(t *testing.T) {
	server := startServer(t)
	seller := server.signIn(sellerEmail)
	var gifImage bytes.Buffer
	require.NoError(t, gif.Encode(&gifImage, image.NewGray(image.Rect(0, 0, 8, 8)), nil))

	for _, content := range []string{"", "plain text", `<svg xmlns="http://www.w3.org/2000/svg"/>`, "\x89PNG\r\n\x1a\n<p>", gifImage.String()} {
		seller.put("/media/a.png", content).requireError(http.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedMediaType)
	}
	server.assertNoUploadRemains()
}

func TestPhotoOfFiveMegabytesIsAccepted(t *testing.T) {
	startServer(t).signIn(sellerEmail).put("/media/a.png", buildPaddedPhoto(maxPhotoBytes)).requireStatus(http.StatusNoContent)
}

func TestLargerPhotoIsRefusedWithoutAContentLength(t *testing.T) {
	server := startServer(t)
	chunkedBody := io.MultiReader(bytes.NewReader(buildPaddedPhoto(maxPhotoBytes + 1)))

	server.signIn(sellerEmail).put("/media/a.png", chunkedBody).requireError(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)

	server.assertNoUploadRemains()
}

func TestInterruptedUploadKeepsThePreviousPhoto(t *testing.T) {
	server := startServer(t)
	seller := server.signIn(sellerEmail)
	expected := seller.uploadPhoto("a.png")
	upload := seller.startUpload("/media/a.png", 100_000)
	upload.write(sample.BuildPhoto(2))

	upload.interrupt().requireError(http.StatusBadRequest, api.ErrorCodeMalformedRequest)

	assert.Equal(t, expected, seller.get("/media/a.png").body)
	assert.Len(t, server.listMediaFiles(), 1)
}

func TestPhotoAtTheQuotaPrunesOldRevisions(t *testing.T) {
	seller := startServer(t, limitAccountTo25Kilobytes).signIn(sellerEmail)
	seller.uploadBackup(buildRandomSnapshot(10_000))
	seller.uploadBackup(buildRandomSnapshot(10_000))

	seller.put("/media/a.png", buildPaddedPhoto(10_000)).requireStatus(http.StatusNoContent)

	assert.Equal(t, []int64{2}, seller.listRevisions())
}

func TestPhotoNeverDisplacesTheLatestRevision(t *testing.T) {
	server := startServer(t, limitAccountTo25Kilobytes)
	seller := server.signIn(sellerEmail)
	seller.uploadBackup(buildRandomSnapshot(10_000))

	seller.put("/media/a.png", buildPaddedPhoto(20_000)).requireError(http.StatusRequestEntityTooLarge, api.ErrorCodeQuotaExceeded)

	assert.Equal(t, []int64{1}, seller.listRevisions())
	assert.Empty(t, server.listMediaFiles())
}
