package integration

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tallybox/server/dev/sample"
)

// isolationChecks holds, for each operation, what a second account tries on the first one's data.
var isolationChecks = map[string]func(t *testing.T, other client, listCode string){
	"signOut": func(_ *testing.T, other client, _ string) {
		other.post("/auth/sign-out", nil).requireStatus(http.StatusNoContent)
	},
	"deleteAccount": func(_ *testing.T, other client, _ string) {
		other.delete("/account").requireStatus(http.StatusNoContent)
	},
	"putBackup": func(t *testing.T, other client, _ string) {
		other.withHeader("If-Match", `"1"`).put("/backup", `{}`).requireStatus(http.StatusPreconditionFailed)
		assert.Equal(t, int64(1), other.uploadBackup(`{"owner":"chen"}`).Revision)
	},
	"getLatestBackup": func(_ *testing.T, other client, _ string) {
		other.get("/backup").requireNotFound()
	},
	"getBackup": func(_ *testing.T, other client, _ string) {
		other.get("/backups/1").requireNotFound()
	},
	"listBackups": func(t *testing.T, other client, _ string) {
		assert.Empty(t, other.listRevisions())
	},
	"putMedia": func(_ *testing.T, other client, _ string) {
		other.put("/media/"+sample.BuildPhotoKey(0), sample.BuildPhoto(200)).requireStatus(http.StatusNoContent)
	},
	"getMedia": func(_ *testing.T, other client, _ string) {
		other.get("/media/" + sample.BuildPhotoKey(0)).requireNotFound()
	},
	"headMedia": func(_ *testing.T, other client, _ string) {
		other.head("/media/" + sample.BuildPhotoKey(0)).requireStatus(http.StatusNotFound)
	},
	"publishList": func(_ *testing.T, other client, _ string) {
		ownCode := other.publishList(sample.BuildList(1))
		other.get("/lists/" + ownCode + "/media/" + sample.BuildPhotoKey(0)).requireNotFound()
	},
	"listOwnLists": func(t *testing.T, other client, _ string) {
		assert.Empty(t, other.listOwnLists())
	},
	"republishList": func(_ *testing.T, other client, listCode string) {
		other.put("/lists/"+listCode, sample.BuildList(3)).requireNotFound()
	},
	"revokeList": func(_ *testing.T, other client, listCode string) {
		other.delete("/lists/" + listCode).requireNotFound()
	},
}

func TestSecondAccountCanNeitherReadNorChangeTheFirst(t *testing.T) {
	for operationID, check := range isolationChecks {
		t.Run(operationID, func(t *testing.T) {
			server := startServer(t)
			seller := server.signIn(sellerEmail)
			seller.uploadBackup(`{"owner":"lin"}`)
			expectedPhoto := seller.uploadPhoto(sample.BuildPhotoKey(0))
			listCode := seller.publishList(sample.BuildList(1))
			expectedLists := seller.listOwnLists()

			check(t, server.signIn(otherEmail), listCode)

			assert.JSONEq(t, `{"owner":"lin"}`, seller.downloadSnapshot("/backup"))
			assert.Equal(t, expectedPhoto, seller.get("/media/"+sample.BuildPhotoKey(0)).body)
			assert.Equal(t, expectedLists, seller.listOwnLists())
		})
	}
}

func TestEveryRouteWithSecurityHasAnIsolationCheck(t *testing.T) {
	for _, route := range listRoutes() {
		if route.Operation.Security == nil {
			assert.Contains(t, isolationChecks, route.Operation.OperationID)
		}
	}
}
