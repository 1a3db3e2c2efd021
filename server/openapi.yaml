openapi: 3.0.3
info:
  title: Tallybox API
  version: 1.0.0
  description: |
    Sign-in, versioned backups, product photos, shared price lists and parcel tracking for the Tallybox app.

    Every error body is an `Error`. Clients branch on its `code`; `message` is technical English for logs.
    Amounts are integers in the minor unit of their currency. Times are RFC 3339 in UTC.
servers:
  - url: /
security:
  - session: []
tags:
  - name: health
  - name: auth
  - name: backup
  - name: media
  - name: lists
  - name: tracking

paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [health]
      summary: Report whether the database answers
      security: []
      responses:
        '200':
          description: The database answers.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/Unavailable' }
    head:
      operationId: headHealth
      tags: [health]
      summary: Report whether the database answers, for uptime monitors that send HEAD
      security: []
      responses:
        '200':
          description: The database answers.
        '500':
          description: Unexpected failure.
        '503':
          description: The database does not answer.

  /auth/request:
    post:
      operationId: requestCode
      tags: [auth]
      summary: Mail a six-digit sign-in code
      description: |
        The answer is the same for known and unknown addresses. An address gets 5 codes an hour.
        A code expires after 10 minutes, and a new code replaces the previous one.
      security: []
      parameters:
        - $ref: '#/components/parameters/AcceptLanguage'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeRequest' }
      responses:
        '204':
          description: The mail server accepted the message.
        '400': { $ref: '#/components/responses/Malformed' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '422': { $ref: '#/components/responses/Invalid' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503':
          description: '`mail_failed`: the code could not be sent. `service_unavailable`: the database does not answer.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }

  /auth/verify:
    post:
      operationId: verifyCode
      tags: [auth]
      summary: Exchange a code for a session token
      description: |
        The first sign-in creates the account. A code works once and allows 5 attempts.
        After 20 failures in 24 hours the address gets 429, whatever the code.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeVerification' }
      responses:
        '200':
          description: A new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401':
          description: '`invalid_code`: the code is wrong, expired, used or out of attempts.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '422': { $ref: '#/components/responses/Invalid' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /auth/sign-out:
    post:
      operationId: signOut
      tags: [auth]
      summary: End this session
      responses:
        '204':
          description: The token no longer works. The account's other sessions continue.
        '401': { $ref: '#/components/responses/Unauthorized' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /account:
    delete:
      operationId: deleteAccount
      tags: [auth]
      summary: Delete the account with its sessions, backups, photos and lists
      responses:
        '204':
          description: The account is deleted.
        '401': { $ref: '#/components/responses/Unauthorized' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /backup:
    put:
      operationId: putBackup
      tags: [backup]
      summary: Store a snapshot as the next revision
      description: |
        The body may be sent with `Content-Encoding: gzip`, and holds at most 256 MB after decompression.
        The server keeps the newest 10 revisions and the last of each of the past 30 days.
      parameters:
        - name: If-Match
          in: header
          description: Store only if this is the latest revision. The value is the revision in double quotes, such as `"7"`.
          schema: { type: string }
        - name: If-None-Match
          in: header
          description: '`*` stores only if the account has no backup.'
          schema: { type: string }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Snapshot' }
      responses:
        '200':
          description: The stored revision.
          headers:
            ETag: { $ref: '#/components/headers/RevisionETag' }
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BackupReceipt' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '412':
          description: '`precondition_failed`: the latest revision is not the one that the request expects.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
        '413': { $ref: '#/components/responses/TooLargeOrOverQuota' }
        '415': { $ref: '#/components/responses/UnsupportedMediaType' }
        '422': { $ref: '#/components/responses/Invalid' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/Unavailable' }
    get:
      operationId: getLatestBackup
      tags: [backup]
      summary: Download the latest revision
      responses:
        '200': { $ref: '#/components/responses/BackupDownload' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '404': { $ref: '#/components/responses/NotFound' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /backups:
    get:
      operationId: listBackups
      tags: [backup]
      summary: List the kept revisions, newest first
      responses:
        '200':
          description: The revisions; empty if the account has no backup.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BackupHistory' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /backups/{revision}:
    get:
      operationId: getBackup
      tags: [backup]
      summary: Download one revision
      parameters:
        - name: revision
          in: path
          required: true
          schema: { type: integer, format: int64 }
      responses:
        '200': { $ref: '#/components/responses/BackupDownload' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '404': { $ref: '#/components/responses/NotFound' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /media/{key}:
    parameters:
      - $ref: '#/components/parameters/Key'
    put:
      operationId: putMedia
      tags: [media]
      summary: Store or replace a photo
      description: The type is detected from the content, which is a JPEG, PNG or WebP image of at most 5 MB.
      requestBody:
        required: true
        content:
          image/*:
            schema: { type: string, format: binary }
      responses:
        '204':
          description: The photo is stored.
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '413': { $ref: '#/components/responses/TooLargeOrOverQuota' }
        '415': { $ref: '#/components/responses/UnsupportedMediaType' }
        '422': { $ref: '#/components/responses/Invalid' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/Unavailable' }
    get:
      operationId: getMedia
      tags: [media]
      summary: Download a photo
      responses:
        '200': { $ref: '#/components/responses/Photo' }
        '304': { $ref: '#/components/responses/NotModified' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '404': { $ref: '#/components/responses/NotFound' }
        '422': { $ref: '#/components/responses/Invalid' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/Unavailable' }
    head:
      operationId: headMedia
      tags: [media]
      summary: Report whether the server has a photo
      description: A photo reported as present is kept for at least 7 more days, so the backup that follows can name it.
      responses:
        '200':
          description: The server has the photo.
        '401':
          description: The session is missing or has ended.
        '404':
          description: The server does not have the photo.
        '422':
          description: The key is not valid.
        '500':
          description: Unexpected failure.
        '503':
          description: The database does not answer.

  /lists:
    post:
      operationId: publishList
      tags: [lists]
      summary: Publish a price list under a new code
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PriceListInput' }
      responses:
        '201':
          description: The published list.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PriceListSummary' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '413': { $ref: '#/components/responses/TooLargeOrOverQuota' }
        '422': { $ref: '#/components/responses/Invalid' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/Unavailable' }
    get:
      operationId: listOwnLists
      tags: [lists]
      summary: List the account's live lists, newest first
      responses:
        '200':
          description: The live lists. Revoked lists are left out.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PriceListCollection' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /lists/{code}:
    parameters:
      - $ref: '#/components/parameters/Code'
    get:
      operationId: getList
      tags: [lists]
      summary: Read a live list
      description: Revoked and unknown codes get the same 404.
      security: []
      parameters:
        - name: If-None-Match
          in: header
          description: The `ETag` of a cached copy.
          schema: { type: string }
      responses:
        '200':
          description: The list.
          headers:
            ETag: { $ref: '#/components/headers/ETag' }
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PriceList' }
        '304': { $ref: '#/components/responses/NotModified' }
        '400': { $ref: '#/components/responses/Malformed' }
        '404': { $ref: '#/components/responses/NotFound' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/Unavailable' }
    put:
      operationId: republishList
      tags: [lists]
      summary: Replace the contents of a live list
      description: A revoked list and another account's list are a 404.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PriceListInput' }
      responses:
        '200':
          description: The republished list.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PriceListSummary' }
        '400': { $ref: '#/components/responses/Malformed' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '404': { $ref: '#/components/responses/NotFound' }
        '413': { $ref: '#/components/responses/TooLargeOrOverQuota' }
        '422': { $ref: '#/components/responses/Invalid' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/Unavailable' }
    delete:
      operationId: revokeList
      tags: [lists]
      summary: Revoke a live list
      description: A list that is already revoked and another account's list are a 404.
      responses:
        '204':
          description: The list is revoked. Its code is never issued again.
        '401': { $ref: '#/components/responses/Unauthorized' }
        '404': { $ref: '#/components/responses/NotFound' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /lists/{code}/media/{key}:
    get:
      operationId: getListMedia
      tags: [lists]
      summary: Download a photo that a live list names
      security: []
      parameters:
        - $ref: '#/components/parameters/Code'
        - $ref: '#/components/parameters/Key'
      responses:
        '200': { $ref: '#/components/responses/Photo' }
        '304': { $ref: '#/components/responses/NotModified' }
        '404': { $ref: '#/components/responses/NotFound' }
        '422': { $ref: '#/components/responses/Invalid' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /lists/{code}/events:
    get:
      operationId: watchList
      tags: [lists]
      summary: Follow a live list over a WebSocket
      description: |
        Each text message is a `PriceListEvent`; the client answers `republished` by reading the list again.
        The server closes the connection after `revoked`, and whenever it may have missed an event,
        so a client reads the list again each time that it connects.
      security: []
      parameters:
        - $ref: '#/components/parameters/Code'
      responses:
        '101':
          description: The connection is a WebSocket, which carries these messages.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PriceListEvent' }
        '400': { $ref: '#/components/responses/Malformed' }
        '404': { $ref: '#/components/responses/NotFound' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/Unavailable' }

  /l/{code}:
    get:
      operationId: getListPage
      tags: [lists]
      summary: Show a live list as a web page
      security: []
      parameters:
        - $ref: '#/components/parameters/Code'
        - $ref: '#/components/parameters/AcceptLanguage'
        - name: lang
          in: query
          description: A language tag that overrides `Accept-Language`.
          schema: { type: string }
      responses:
        '200': { $ref: '#/components/responses/Page' }
        '400': { $ref: '#/components/responses/Malformed' }
        '404': { $ref: '#/components/responses/Page' }
        '429': { $ref: '#/components/responses/Page' }
        '500': { $ref: '#/components/responses/Page' }
        '503': { $ref: '#/components/responses/Page' }
    head:
      operationId: headListPage
      tags: [lists]
      summary: Report whether a list's page exists, for link checkers and previews
      security: []
      parameters:
        - $ref: '#/components/parameters/Code'
      responses:
        '200':
          description: The list is live.
        '404':
          description: The list is revoked or unknown.
        '429':
          description: Too many requests.
        '500':
          description: Unexpected failure.
        '503':
          description: The database does not answer.

  /assets/{name}:
    get:
      operationId: getPageAsset
      tags: [lists]
      summary: Download a style sheet, script, icon or font of the list page
      security: []
      parameters:
        - name: name
          in: path
          required: true
          schema: { type: string }
      responses:
        '200':
          description: The file.
          content:
            '*/*':
              schema: { type: string, format: binary }
        '404': { $ref: '#/components/responses/NotFound' }
        '429': { $ref: '#/components/responses/RateLimited' }

  /track/{number}:
    get:
      operationId: trackParcel
      tags: [tracking]
      summary: Read a parcel's tracking events, newest first
      description: An unknown number has empty `events`. Answers are cached for 5 minutes.
      security: []
      parameters:
        - name: number
          in: path
          required: true
          schema: { $ref: '#/components/schemas/TrackingNumber' }
        - name: carrier
          in: query
          schema: { $ref: '#/components/schemas/CarrierHint' }
        - name: phoneSuffix
          in: query
          schema: { $ref: '#/components/schemas/PhoneSuffix' }
      responses:
        '200':
          description: The parcel.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Tracking' }
        '400': { $ref: '#/components/responses/Malformed' }
        '422': { $ref: '#/components/responses/Invalid' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '500': { $ref: '#/components/responses/InternalError' }
        '502':
          description: '`tracking_provider_failed`: the provider refused, or its answer was not valid.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
        '503':
          description: '`tracking_not_configured`: the server has no provider. `service_unavailable`: the database does not answer.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
        '504':
          description: '`tracking_provider_timeout`: the provider did not answer in time.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }

components:
  securitySchemes:
    session:
      type: http
      scheme: bearer
      bearerFormat: JWT

  parameters:
    AcceptLanguage:
      name: Accept-Language
      in: header
      description: Any `zh` tag selects Simplified Chinese. The default is English.
      schema: { type: string }
    Code:
      name: code
      in: path
      required: true
      description: The list's code, in either case.
      schema: { type: string }
    Key:
      name: key
      in: path
      required: true
      schema: { $ref: '#/components/schemas/MediaKey' }

  headers:
    ETag:
      required: true
      schema: { type: string }
    RevisionETag:
      required: true
      description: The revision in double quotes, such as `"7"`.
      schema: { type: string }

  responses:
    BackupDownload:
      description: The revision. `revision` and `updatedAt` precede `snapshot`, whose bytes are the uploaded ones.
      headers:
        ETag: { $ref: '#/components/headers/RevisionETag' }
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Backup' }
    Photo:
      description: The photo.
      headers:
        ETag: { $ref: '#/components/headers/ETag' }
      content:
        image/jpeg:
          schema: { type: string, format: binary }
        image/png:
          schema: { type: string, format: binary }
        image/webp:
          schema: { type: string, format: binary }
    Page:
      description: A web page with the list, or with the reason that it cannot be shown.
      content:
        text/html:
          schema: { type: string }
    NotModified:
      description: The copy that `If-None-Match` names is current.
    Malformed:
      description: '`malformed_request`: the body or a parameter cannot be parsed, or the upload was interrupted.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Unauthorized:
      description: '`session_expired`: the token is missing, not valid, expired or signed out.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    NotFound:
      description: '`not_found`'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    TooLarge:
      description: '`payload_too_large`: the body exceeds its limit.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    TooLargeOrOverQuota:
      description: '`payload_too_large`: the body exceeds its limit. `quota_exceeded`: the account has no room for it.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    UnsupportedMediaType:
      description: '`unsupported_media_type`: the content or its encoding is not of an accepted type.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Invalid:
      description: '`validation_failed`: a value breaks a rule, which the message names.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    RateLimited:
      description: '`rate_limited`'
      headers:
        Retry-After:
          required: true
          description: Seconds until the request can succeed.
          schema: { type: integer, minimum: 1 }
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    InternalError:
      description: '`internal_error`'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Unavailable:
      description: '`service_unavailable`: the database does not answer.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }

  schemas:
    ErrorCode:
      type: string
      enum:
        - malformed_request
        - validation_failed
        - invalid_code
        - session_expired
        - not_found
        - method_not_allowed
        - precondition_failed
        - payload_too_large
        - quota_exceeded
        - unsupported_media_type
        - rate_limited
        - mail_failed
        - tracking_not_configured
        - tracking_provider_failed
        - tracking_provider_timeout
        - service_unavailable
        - internal_error
    Error:
      type: object
      required: [code, message]
      additionalProperties: false
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string }
    Health:
      type: object
      required: [status]
      additionalProperties: false
      properties:
        status: { type: string, enum: [ok] }

    EmailAddress:
      type: string
      description: One address without a display name. The server trims it and converts it to lower case.
      maxLength: 320
    CodeRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
    CodeVerification:
      type: object
      required: [email, code]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
        code: { type: string }
    Session:
      type: object
      required: [token]
      additionalProperties: false
      properties:
        token:
          type: string
          description: 'Sent as `Authorization: Bearer <token>`.'

    RecordCounts:
      type: object
      description: Record counts by name, such as `orders`, `products`, `contacts` and `boxes`.
      maxProperties: 32
      additionalProperties: { type: integer, format: int64, minimum: 0 }
    Snapshot:
      type: object
      description: Any JSON object. The server reads only these two top-level members.
      additionalProperties: true
      properties:
        mediaKeys:
          type: array
          description: The photos that this snapshot uses. Without it, the revision protects all the account's photos from clean-up.
          maxItems: 100000
          items: { $ref: '#/components/schemas/MediaKey' }
        recordCounts: { $ref: '#/components/schemas/RecordCounts' }
    BackupReceipt:
      type: object
      required: [revision, updatedAt]
      additionalProperties: false
      properties:
        revision: { type: integer, format: int64, minimum: 1 }
        updatedAt: { type: string, format: date-time }
    Backup:
      type: object
      required: [revision, updatedAt, snapshot]
      additionalProperties: false
      properties:
        revision: { type: integer, format: int64, minimum: 1 }
        updatedAt: { type: string, format: date-time }
        snapshot: { $ref: '#/components/schemas/Snapshot' }
    BackupSummary:
      type: object
      required: [revision, updatedAt, sizeBytes, recordCounts]
      additionalProperties: false
      properties:
        revision: { type: integer, format: int64, minimum: 1 }
        updatedAt: { type: string, format: date-time }
        sizeBytes:
          type: integer
          format: int64
          description: The snapshot's size without compression.
        recordCounts: { $ref: '#/components/schemas/RecordCounts' }
    BackupHistory:
      type: object
      required: [revisions]
      additionalProperties: false
      properties:
        revisions:
          type: array
          items: { $ref: '#/components/schemas/BackupSummary' }

    MediaKey:
      type: string
      description: Case-sensitive, and scoped to the account.
      pattern: '^[A-Za-z0-9_-]{1,64}(\.(jpg|jpeg|png|webp))?$'

    PriceListItem:
      type: object
      required: [name, price]
      properties:
        name: { type: string, minLength: 1, maxLength: 500 }
        price:
          type: integer
          format: int64
          description: Minor units of the list's currency.
          minimum: 0
          maximum: 1000000000000
        photoKey:
          type: string
          description: A `MediaKey`, or null if the item has no photo.
          nullable: true
          pattern: '^[A-Za-z0-9_-]{1,64}(\.(jpg|jpeg|png|webp))?$'
    PriceListInput:
      type: object
      required: [level, items]
      properties:
        level: { type: integer, minimum: 1, maximum: 6 }
        items:
          type: array
          minItems: 1
          maxItems: 2000
          items: { $ref: '#/components/schemas/PriceListItem' }
        currency:
          type: string
          description: An ISO 4217 code.
          nullable: true
          pattern: '^[A-Z]{3}$'
        title: { type: string, nullable: true, maxLength: 200 }
    PriceList:
      type: object
      description: What anyone with the code sees. It does not reveal the level.
      required: [code, title, currency, updatedAt, items]
      additionalProperties: false
      properties:
        code: { type: string, minLength: 8, maxLength: 8 }
        title: { type: string, nullable: true }
        currency: { type: string, nullable: true }
        updatedAt: { type: string, format: date-time }
        items:
          type: array
          items: { $ref: '#/components/schemas/PriceListItem' }
    PriceListSummary:
      type: object
      required: [code, url, level, title, currency, itemCount, createdAt, updatedAt]
      additionalProperties: false
      properties:
        code:
          type: string
          description: Eight characters of `23456789ABCDEFGHJKMNPQRSTUVWXYZ`.
          pattern: '^[2-9A-HJKMNP-Z]{8}$'
        url:
          type: string
          description: The list's web page.
        level: { type: integer, minimum: 1, maximum: 6 }
        title: { type: string, nullable: true }
        currency: { type: string, nullable: true }
        itemCount: { type: integer }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
    PriceListCollection:
      type: object
      required: [lists]
      additionalProperties: false
      properties:
        lists:
          type: array
          items: { $ref: '#/components/schemas/PriceListSummary' }
    PriceListEvent:
      type: object
      required: [type, code]
      additionalProperties: false
      properties:
        type: { type: string, enum: [republished, revoked] }
        code: { type: string }

    TrackingNumber:
      type: string
      minLength: 1
      maxLength: 200
    CarrierHint:
      type: string
      description: A carrier code, passed on to the provider.
      maxLength: 64
    PhoneSuffix:
      type: string
      description: The last four digits of the recipient's phone, which some carriers require.
      pattern: '^([0-9]{4})?$'
    TrackingEvent:
      type: object
      required: [time, description]
      additionalProperties: false
      properties:
        time: { type: string, format: date-time }
        description: { type: string }
    Tracking:
      type: object
      required: [number, carrier, events]
      additionalProperties: false
      properties:
        number: { type: string }
        carrier:
          type: string
          description: Empty if neither the provider nor the request names one.
        events:
          type: array
          items: { $ref: '#/components/schemas/TrackingEvent' }
