openapi: 3.0.3
info:
  title: Dawnpost API
  version: 1.0.0
  description: |
    The anonymous note exchange. The phone generates a writer id and a secret, and the first
    request registers the pair. No response to a client contains a writer id.

    A request that was answered with 429 or 5xx can be sent again unchanged.
servers:
  - url: /
security:
  - writerId: []
    writerSecret: []

paths:
  /notes:
    post:
      operationId: createNote
      summary: Share a note
      description: |
        Idempotent by `id`. A replay changes nothing, does not count toward the daily limit and
        returns the current result; for a deleted note that is `rejected` with a null reason.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewNote' }
      responses:
        '200':
          description: The result of the automatic check.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UploadResult' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '409': { $ref: '#/components/responses/Conflict' }
        '429': { $ref: '#/components/responses/TooManyRequests' }
        default: { $ref: '#/components/responses/OtherError' }

  /notes/next:
    get:
      operationId: getNextNote
      summary: Receive a stranger's note
      description: |
        Selects an approved note by another, unblocked writer that this reader has not received,
        and records the delivery. Notes of the last 30 days come first, then the fewest
        deliveries, then the oldest.
      parameters:
        - name: Idempotency-Key
          in: header
          description: |
            The gate cycle's id. A known key returns the same note without counting toward the
            daily limit, or 204 if the note was withdrawn or the reader blocked its writer.
          schema: { type: string, pattern: '^[!-~]{1,128}$', example: 2027-01-08-morning }
      responses:
        '200':
          description: The delivered note.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeliveredNote' }
        '204':
          description: No note is available for this reader.
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '429': { $ref: '#/components/responses/TooManyRequests' }
        default: { $ref: '#/components/responses/OtherError' }

  /notes/mine/stats:
    get:
      operationId: getNoteStats
      summary: Read the status and reactions of the writer's own notes
      parameters:
        - name: weekStart
          in: query
          required: true
          allowReserved: true
          description: Monday 00:00 in the writer's time zone.
          schema: { $ref: '#/components/schemas/Instant' }
        - name: noteId
          in: query
          description: Restricts `notes` to this note. An id that the writer does not own gives `[]`.
          schema: { $ref: '#/components/schemas/Uuid' }
      responses:
        '200':
          description: The writer's statistics.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WriterStats' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '429': { $ref: '#/components/responses/TooManyRequests' }
        default: { $ref: '#/components/responses/OtherError' }

  /notes/{id}:
    delete:
      operationId: deleteNote
      summary: Delete one of the writer's own notes
      description: |
        Erases the text and place label and keeps a tombstone. An id that was never uploaded also
        gets a tombstone and 204, so that a delayed upload cannot publish it. Another writer's id
        gets 404.
      parameters:
        - { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } }
      responses:
        '204':
          description: The note is deleted.
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '404': { $ref: '#/components/responses/NotFound' }
        '429': { $ref: '#/components/responses/TooManyRequests' }
        default: { $ref: '#/components/responses/OtherError' }

  /deliveries/{noteId}/reaction:
    post:
      operationId: setReaction
      summary: React to a delivered note
      description: |
        A first reaction and a repeat of the stored one are always accepted. A change gets 409 when
        `reactedAt` is on a later day than the delivery, both taken in the offset of `reactedAt`.
      parameters:
        - { name: noteId, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewReaction' }
      responses:
        '204':
          description: The reaction is stored.
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/Conflict' }
        '429': { $ref: '#/components/responses/TooManyRequests' }
        default: { $ref: '#/components/responses/OtherError' }

  /reports:
    post:
      operationId: createReport
      summary: Report a delivered note and block its writer
      description: |
        Idempotent by reader and note: a replay keeps the first reason and returns the same
        replacement. Three unresolved reports withdraw the note until a moderator decides.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewReport' }
      responses:
        '200':
          description: The report is stored and the writer is blocked.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReportResult' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '404': { $ref: '#/components/responses/NotFound' }
        '429': { $ref: '#/components/responses/TooManyRequests' }
        default: { $ref: '#/components/responses/OtherError' }

  /me:
    delete:
      operationId: deleteWriter
      summary: Delete everything stored about the writer
      description: Idempotent. An unknown writer gets 204 and is not registered.
      responses:
        '204':
          description: No row of this writer remains.
        '401': { $ref: '#/components/responses/Unauthorized' }
        '429': { $ref: '#/components/responses/TooManyRequests' }
        default: { $ref: '#/components/responses/OtherError' }

  /admin/queue:
    get:
      operationId: getReviewQueue
      summary: List held and reported notes
      description: Self-harm first, then reported notes, then the others; oldest first in each group.
      security:
        - adminToken: []
      parameters:
        - name: limit
          in: query
          schema: { type: integer, minimum: 1, maximum: 200, default: 50 }
        - name: cursor
          in: query
          description: The `nextCursor` of the previous page.
          schema: { type: string, pattern: '^[A-Za-z0-9_-]{1,200}$' }
      responses:
        '200':
          description: One page of the queue.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReviewQueuePage' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '404': { $ref: '#/components/responses/NotFound' }
        '429': { $ref: '#/components/responses/TooManyRequests' }
        default: { $ref: '#/components/responses/OtherError' }

  /admin/notes/{id}/decision:
    post:
      operationId: createDecision
      summary: Approve or reject a note
      description: |
        Records the decision and resolves the note's reports. Approving a note whose text is erased
        or whose writer is banned gets 409.
      security:
        - adminToken: []
      parameters:
        - { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewDecision' }
      responses:
        '204':
          description: The decision is recorded.
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/Conflict' }
        '429': { $ref: '#/components/responses/TooManyRequests' }
        default: { $ref: '#/components/responses/OtherError' }

  /health:
    get:
      operationId: getHealth
      summary: Check that PostgreSQL answers
      security: []
      responses:
        '200':
          description: PostgreSQL answered.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/OtherError' }

components:
  securitySchemes:
    writerId: { type: apiKey, in: header, name: X-Writer-Id, description: A UUID. }
    writerSecret: { type: apiKey, in: header, name: X-Writer-Secret, description: 64 hex digits. }
    adminToken: { type: http, scheme: bearer, description: The server's ADMIN_TOKEN. }

  responses:
    BadRequest:
      description: '`invalid_request`, `malformed_json`, `invalid_note_text` or `invalid_place_label`.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Unauthorized:
      description: '`invalid_credentials` or `invalid_admin_token`.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    NotFound:
      description: '`note_not_found`, `delivery_not_found` or `route_not_found`.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Conflict:
      description: '`note_id_conflict`, `reaction_locked` or `note_not_approvable`.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    TooManyRequests:
      description: |
        `request_limit_reached`, `registration_limit_reached`, `note_limit_reached` or
        `delivery_limit_reached`. The daily limits count the last 24 hours.
      headers:
        Retry-After:
          description: Seconds until the limit admits another request.
          schema: { type: integer }
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    OtherError:
      description: |
        405 `method_not_allowed`, 413 `body_too_large` (over 8 KB), 415 `unsupported_media_type`,
        500 `internal_error` or 503 `database_unavailable`.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }

  schemas:
    Uuid:
      type: string
      format: uuid
      # The format alone also accepts a "urn:uuid:" prefix, which PostgreSQL refuses.
      maxLength: 36

    Instant:
      type: string
      format: date-time
      # The format alone also accepts leap seconds and offset forms that Date cannot parse.
      pattern: '^[12]\d{3}-\d\d-\d\dT\d\d:\d\d:[0-5]\d(\.\d{1,9})?(Z|[+-]\d\d:\d\d)$'
      example: '2027-01-08T07:01:30+01:00'

    Reaction:
      type: string
      enum: [smile, needed, same]

    ReportReason:
      type: string
      enum: [hurtful, personal_info, spam, other]

    ModerationReason:
      description: Why a note is held or rejected. Null for an approved note.
      type: string
      nullable: true
      enum:
        - link
        - handle
        - email
        - phone
        - contact
        - name
        - hurtful
        - self_harm
        - sexual
        - identity
        - second_person
        - promotion
        - unrecognised
        - moderator
        - reported
        - banned
        - null

    NewNote:
      type: object
      additionalProperties: false
      required: [id, text]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        text:
          description: |
            Starts with "I'm grateful for" (straight or curly apostrophe; stored straight), followed
            by at least 5 characters, not counting invisible ones. The limit of 240 code points
            applies after NFC normalisation, trimming and replacing line breaks with spaces.
          type: string
          pattern: '^[^\u0000\p{Cs}]*$'
          example: I'm grateful for the quiet train ride
        placeLabel:
          description: Null, or "City, Country" or "Country" from the bundled place list.
          type: string
          nullable: true
          pattern: '^[^\u0000\p{Cs}]*$'
          example: Lisbon, Portugal

    UploadResult:
      type: object
      additionalProperties: false
      required: [status, moderationReason]
      properties:
        status:
          description: '`pending` covers approved notes (null reason) and held ones.'
          type: string
          enum: [pending, rejected]
        moderationReason: { $ref: '#/components/schemas/ModerationReason' }

    DeliveredNote:
      type: object
      additionalProperties: false
      required: [id, text, placeLabel]
      properties: &deliveredNoteProperties
        id: { $ref: '#/components/schemas/Uuid' }
        text: { type: string, maxLength: 240 }
        placeLabel: { type: string, nullable: true }

    WriterStats:
      type: object
      additionalProperties: false
      required: [reachedReaderCount, notes]
      properties:
        reachedReaderCount:
          description: |
            Distinct readers whose first reaction to any of the writer's notes, deleted ones
            included, was at or after `weekStart`.
          type: integer
        notes:
          description: The newest 60 notes that are not deleted, newest first.
          type: array
          maxItems: 60
          items: { $ref: '#/components/schemas/NoteStats' }

    NoteStats:
      type: object
      additionalProperties: false
      required: [id, status, moderationReason, reactionCounts]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        status: { type: string, enum: [pending, approved, rejected] }
        moderationReason: { $ref: '#/components/schemas/ModerationReason' }
        reactionCounts:
          type: object
          additionalProperties: false
          required: [smile, needed, same]
          properties:
            smile: { type: integer }
            needed: { type: integer }
            same: { type: integer }

    NewReaction:
      type: object
      additionalProperties: false
      required: [reaction]
      description: |
        `reactedAt` carries the reader's UTC offset and defaults to the current time in UTC. For
        the weekly count it is clamped between the delivery and the server's current time.
      properties:
        reaction: { $ref: '#/components/schemas/Reaction' }
        reactedAt: { $ref: '#/components/schemas/Instant' }

    NewReport:
      type: object
      additionalProperties: false
      required: [noteId, reason]
      properties:
        noteId: { $ref: '#/components/schemas/Uuid' }
        reason: { $ref: '#/components/schemas/ReportReason' }
        includeReplacement: { type: boolean, default: true }

    ReportResult:
      type: object
      additionalProperties: false
      required: [replacement]
      properties:
        replacement:
          description: |
            Null when none was requested, none is available or the daily delivery limit is reached.
          type: object
          nullable: true
          additionalProperties: false
          required: [id, text, placeLabel]
          properties: *deliveredNoteProperties

    ReviewQueuePage:
      type: object
      additionalProperties: false
      required: [notes, nextCursor]
      properties:
        notes:
          type: array
          items: { $ref: '#/components/schemas/ReviewNote' }
        nextCursor: { type: string, nullable: true, description: Null on the last page. }

    ReviewNote:
      type: object
      additionalProperties: false
      required: [id, text, placeLabel, status, moderationReason, reportReasons, ageSeconds]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        text: { type: string, maxLength: 240 }
        placeLabel: { type: string, nullable: true }
        status:
          description: A note with one or two reports is still `approved` and being delivered.
          type: string
          enum: [pending, approved]
        moderationReason: { $ref: '#/components/schemas/ModerationReason' }
        reportReasons:
          description: One entry for each unresolved report, oldest first.
          type: array
          items: { $ref: '#/components/schemas/ReportReason' }
        ageSeconds: { type: integer, description: Time since the upload. }

    NewDecision:
      type: object
      additionalProperties: false
      required: [decision]
      properties:
        decision: { type: string, enum: [approve, reject] }
        banWriter:
          description: Only with `reject`. Rejects all of the writer's notes, future ones included.
          type: boolean
          default: false

    Health:
      type: object
      additionalProperties: false
      required: [status]
      properties:
        status: { type: string, enum: [ok] }

    Error:
      type: object
      additionalProperties: false
      required: [code, message]
      properties:
        code:
          type: string
          enum:
            - invalid_request
            - malformed_json
            - invalid_note_text
            - invalid_place_label
            - invalid_credentials
            - invalid_admin_token
            - route_not_found
            - note_not_found
            - delivery_not_found
            - method_not_allowed
            - note_id_conflict
            - reaction_locked
            - note_not_approvable
            - body_too_large
            - unsupported_media_type
            - request_limit_reached
            - registration_limit_reached
            - note_limit_reached
            - delivery_limit_reached
            - internal_error
            - database_unavailable
        message: { type: string, description: For developers. It never contains note text. }
