openapi: 3.1.0
info:
  title: Aroha API
  version: 1.0.0
paths:
  /auth/anonymous:
    post:
      operationId: signInAsGuest
      description: Create a guest account.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GuestSignInRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInResponse'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Bad Request
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Content Too Large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Unsupported Media Type
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Too Many Requests
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Service Unavailable
  /auth/email/request:
    post:
      operationId: requestEmailCode
      description: Send a sign-in code. The response is the same for known and unknown
        addresses.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailCodeRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Bad Request
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Content Too Large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Unsupported Media Type
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Too Many Requests
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Service Unavailable
  /auth/email/verify:
    post:
      operationId: signInWithEmail
      description: Sign in with an email code. A guest's bearer token merges that
        guest.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailSignInRequest'
        required: true
      security:
      - tokenAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInResponse'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Bad Request
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Content Too Large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Unsupported Media Type
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Too Many Requests
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Service Unavailable
  /auth/provider:
    post:
      operationId: signInWithProvider
      description: Sign in with an OpenID Connect ID token. A guest's bearer token
        merges that guest.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProviderSignInRequest'
        required: true
      security:
      - tokenAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInResponse'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Bad Request
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Content Too Large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Unsupported Media Type
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Too Many Requests
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Service Unavailable
  /auth/providers:
    get:
      operationId: listProviders
      description: List the sign-in providers that this server is configured for.
      tags:
      - auth
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProviderList'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Service Unavailable
  /auth/signout:
    post:
      operationId: signOut
      description: Revoke this device's token. A guest cannot sign in again, so its
        data is erased.
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Bad Request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Unauthorized
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Content Too Large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Unsupported Media Type
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Service Unavailable
  /conversation/replies:
    post:
      operationId: createReply
      description: Interpret a message or narrate a move. Nothing is stored.
      tags:
      - conversation
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReplyRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Reply'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Bad Request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Unauthorized
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Forbidden
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Content Too Large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Unsupported Media Type
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Too Many Requests
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Service Unavailable
  /daily-records:
    get:
      operationId: listDailyRecords
      description: List the user's practice dates, oldest first, with the streak on
        each date.
      tags:
      - daily-records
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DailyRecordList'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Unauthorized
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Service Unavailable
  /daily-records/{date}:
    put:
      operationId: saveDailyRecord
      description: Record that the user rolled on a local date. Idempotent.
      parameters:
      - in: path
        name: date
        schema:
          type: string
          format: date
        required: true
      tags:
      - daily-records
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DailyRecordUpload'
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Bad Request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Unauthorized
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Content Too Large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Unsupported Media Type
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Service Unavailable
  /health:
    get:
      operationId: getHealth
      description: Check that MySQL and Redis respond.
      tags:
      - health
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Service Unavailable
  /journeys:
    get:
      operationId: getJourneyFeed
      description: Return the journeys that were changed or deleted after `cursor`,
        oldest change first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
        description: The cursor of the previous page.
      tags:
      - journeys
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JourneyFeedPage'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Bad Request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Unauthorized
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Service Unavailable
  /journeys/{id}:
    get:
      operationId: getJourney
      description: Return one journey with its moves, reflections and messages.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - journeys
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Journey'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Bad Request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Unauthorized
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Not Found
        '410':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Gone
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Service Unavailable
    put:
      operationId: saveJourney
      description: Create a journey or merge changes into it. Idempotent.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - journeys
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/JourneyUpload'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JourneyHeader'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Bad Request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Unauthorized
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Not Found
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Conflict
        '410':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Gone
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Content Too Large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Unsupported Media Type
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Service Unavailable
    delete:
      operationId: deleteJourney
      description: Erase a journey and leave a tombstone. Idempotent.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - journeys
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Bad Request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Unauthorized
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Not Found
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Service Unavailable
  /me:
    get:
      operationId: getProfile
      description: Return the signed-in user.
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Unauthorized
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Service Unavailable
    patch:
      operationId: updateProfile
      description: Change the given profile fields.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProfileUpdate'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Bad Request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Unauthorized
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Content Too Large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Unsupported Media Type
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Service Unavailable
    delete:
      operationId: deleteAccount
      description: Revoke every token of the account and queue the erasure of its
        data.
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Unauthorized
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Service Unavailable
  /readings:
    post:
      operationId: createReading
      description: Compose the personal text for an intention and a square. Nothing
        is stored.
      tags:
      - readings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReadingRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Reading'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Bad Request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Unauthorized
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Forbidden
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Content Too Large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Unsupported Media Type
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Too Many Requests
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Service Unavailable
  /reflections:
    post:
      operationId: saveReflection
      description: Create or edit a reflection. Idempotent.
      tags:
      - reflections
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReflectionUpload'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Bad Request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Unauthorized
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Not Found
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Conflict
        '410':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Gone
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Content Too Large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Unsupported Media Type
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Service Unavailable
  /reflections/{id}:
    delete:
      operationId: deleteReflection
      description: Erase a reflection and leave a tombstone. Idempotent.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - reflections
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Bad Request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Unauthorized
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Not Found
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Service Unavailable
  /sessions/current:
    get:
      operationId: getCurrentSession
      description: Return the live multiplayer session of which the user is a member,
        or null.
      tags:
      - sessions
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CurrentSession'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Unauthorized
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Service Unavailable
  /unlocks:
    get:
      operationId: listUnlocks
      description: List the paid boards that the user has unlocked.
      tags:
      - unlocks
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnlockList'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Unauthorized
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Service Unavailable
  /unlocks/verify:
    post:
      operationId: verifyReceipt
      description: Verify a store receipt and return all of the user's unlocks. Idempotent.
      tags:
      - unlocks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Receipt'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnlockList'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Bad Request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Unauthorized
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Conflict
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Content Too Large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Unsupported Media Type
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Too Many Requests
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Service Unavailable
components:
  schemas:
    BoardId:
      enum:
      - classic
      - jain
      - tibetan
      - taoist
      - sufi
      - christian
      - tree_of_life
      - moksha
      - jungian
      - maslow
      - erikson
      - parts
      - quantum
      type: string
    ChatMessage:
      type: object
      properties:
        id:
          type: string
          format: uuid
        role:
          $ref: '#/components/schemas/MessageRole'
        text:
          type: string
          minLength: 1
          description: At most 2000 code points when role is `user`.
          maxLength: 8000
        viaVoice:
          type: boolean
          default: false
        moveId:
          type:
          - string
          - 'null'
          format: uuid
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - id
      - role
      - text
    CurrentSession:
      type: object
      properties:
        session:
          oneOf:
          - $ref: '#/components/schemas/SessionSummary'
          - type: 'null'
      required:
      - session
    DailyRecord:
      type: object
      properties:
        date:
          type: string
          format: date
        journeyId:
          type:
          - string
          - 'null'
          format: uuid
        streak:
          type: integer
      required:
      - date
      - journeyId
      - streak
    DailyRecordList:
      type: object
      properties:
        records:
          type: array
          items:
            $ref: '#/components/schemas/DailyRecord'
      required:
      - records
    DailyRecordUpload:
      type: object
      properties:
        journeyId:
          type:
          - string
          - 'null'
          format: uuid
    EmailCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        language:
          $ref: '#/components/schemas/Language'
      required:
      - email
      - language
    EmailSignInRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          description: Six digits. Spaces and hyphens are ignored.
      required:
      - code
      - email
    Error:
      type: object
      properties:
        code:
          type: string
          minLength: 1
        detail:
          type: string
          minLength: 1
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
              minLength: 1
          description: Messages by field path, such as `moves.0.roll`.
      required:
      - code
      - detail
    GuestSignInRequest:
      type: object
      properties:
        language:
          $ref: '#/components/schemas/Language'
      required:
      - language
    Health:
      type: object
      properties:
        status:
          type: string
          minLength: 1
      required:
      - status
    Intent:
      enum:
      - set_intention
      - roll
      - explain
      - repeat
      - get_position
      - reflect
      - help
      - pause
      - finish
      - confirm
      - cancel
      type: string
    Journey:
      type: object
      properties:
        boardId:
          $ref: '#/components/schemas/BoardId'
        mode:
          $ref: '#/components/schemas/JourneyMode'
        intention:
          type: string
          minLength: 3
          maxLength: 500
        intentionUpdatedAt:
          type:
          - string
          - 'null'
          format: date-time
        topic:
          oneOf:
          - $ref: '#/components/schemas/Topic'
          - $ref: '#/components/schemas/Null'
        status:
          $ref: '#/components/schemas/JourneyStatus'
        language:
          $ref: '#/components/schemas/Language'
        startedAt:
          type: string
          format: date-time
        endedAt:
          type:
          - string
          - 'null'
          format: date-time
        id:
          type: string
          format: uuid
        position:
          type: integer
        sessionId:
          type:
          - string
          - 'null'
          format: uuid
        moves:
          type: array
          items:
            $ref: '#/components/schemas/Move'
        reflections:
          type: array
          items:
            $ref: '#/components/schemas/Reflection'
        messages:
          type: array
          items:
            $ref: '#/components/schemas/ChatMessage'
        deletedMoveIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - boardId
      - deletedMoveIds
      - id
      - intention
      - language
      - messages
      - mode
      - moves
      - position
      - reflections
      - sessionId
      - startedAt
      - status
    JourneyFeedPage:
      type: object
      properties:
        journeys:
          type: array
          items:
            $ref: '#/components/schemas/Journey'
        deletedJourneyIds:
          type: array
          items:
            type: string
            format: uuid
        cursor:
          type: string
          minLength: 1
        hasMore:
          type: boolean
      required:
      - cursor
      - deletedJourneyIds
      - hasMore
      - journeys
    JourneyHeader:
      type: object
      properties:
        boardId:
          $ref: '#/components/schemas/BoardId'
        mode:
          $ref: '#/components/schemas/JourneyMode'
        intention:
          type: string
          minLength: 3
          maxLength: 500
        intentionUpdatedAt:
          type:
          - string
          - 'null'
          format: date-time
        topic:
          oneOf:
          - $ref: '#/components/schemas/Topic'
          - $ref: '#/components/schemas/Null'
        status:
          $ref: '#/components/schemas/JourneyStatus'
        language:
          $ref: '#/components/schemas/Language'
        startedAt:
          type: string
          format: date-time
        endedAt:
          type:
          - string
          - 'null'
          format: date-time
        id:
          type: string
          format: uuid
        position:
          type: integer
        sessionId:
          type:
          - string
          - 'null'
          format: uuid
      required:
      - boardId
      - id
      - intention
      - language
      - mode
      - position
      - sessionId
      - startedAt
      - status
    JourneyMode:
      enum:
      - full
      - daily
      - companion
      - conversation
      - card
      - multiplayer
      type: string
    JourneyStatus:
      enum:
      - awaiting_entry
      - in_progress
      - completed
      - abandoned
      type: string
    JourneyUpload:
      type: object
      properties:
        boardId:
          $ref: '#/components/schemas/BoardId'
        mode:
          $ref: '#/components/schemas/JourneyMode'
        intention:
          type: string
          minLength: 3
          maxLength: 500
        intentionUpdatedAt:
          type:
          - string
          - 'null'
          format: date-time
        topic:
          oneOf:
          - $ref: '#/components/schemas/Topic'
          - $ref: '#/components/schemas/Null'
        status:
          $ref: '#/components/schemas/JourneyStatus'
        language:
          $ref: '#/components/schemas/Language'
        startedAt:
          type: string
          format: date-time
        endedAt:
          type:
          - string
          - 'null'
          format: date-time
        moves:
          type: array
          items:
            $ref: '#/components/schemas/Move'
        messages:
          type: array
          items:
            $ref: '#/components/schemas/ChatMessage'
        deletedMoveIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 1000
      required:
      - boardId
      - intention
      - language
      - mode
      - moves
      - startedAt
      - status
    Language:
      enum:
      - en
      - es
      - fr
      - de
      - pt
      - ru
      - uk
      - tr
      - ar
      - hi
      - ja
      - ko
      - zh
      - lt
      type: string
    MessageRole:
      enum:
      - user
      - guide
      type: string
    Move:
      type: object
      properties:
        id:
          type: string
          format: uuid
        seq:
          type: integer
          maximum: 100000
          minimum: 1
        roll:
          type:
          - integer
          - 'null'
          maximum: 6
          minimum: 1
        from:
          type: integer
          minimum: 0
        landed:
          type: integer
          minimum: 0
        jumpedTo:
          type:
          - integer
          - 'null'
          minimum: 1
        outcome:
          $ref: '#/components/schemas/MoveOutcome'
        readingText:
          type: string
          default: ''
          maxLength: 8000
        requiresSupportMessage:
          type: boolean
          default: false
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - from
      - id
      - landed
      - outcome
      - roll
      - seq
    MoveOutcome:
      enum:
      - not_entered
      - entered
      - moved
      - overshoot
      - cancelled
      - drawn
      type: string
    NarratedMove:
      type: object
      properties:
        landed:
          type: integer
          minimum: 0
        jumpedTo:
          type:
          - integer
          - 'null'
          minimum: 1
        outcome:
          $ref: '#/components/schemas/MoveOutcome'
        seq:
          type: integer
          minimum: 1
        roll:
          type: integer
          maximum: 6
          minimum: 1
        from:
          type: integer
          minimum: 0
      required:
      - from
      - landed
      - outcome
      - roll
      - seq
    'Null':
      type: 'null'
    PathMove:
      type: object
      properties:
        landed:
          type: integer
          minimum: 0
        jumpedTo:
          type:
          - integer
          - 'null'
          minimum: 1
        outcome:
          $ref: '#/components/schemas/MoveOutcome'
      required:
      - landed
      - outcome
    PendingIntent:
      enum:
      - finish
      type: string
    Platform:
      enum:
      - ios
      - android
      type: string
    ProductId:
      enum:
      - aroha.board.jain
      - aroha.board.tibetan
      - aroha.board.taoist
      - aroha.board.sufi
      - aroha.board.christian
      - aroha.board.tree_of_life
      - aroha.board.moksha
      - aroha.board.jungian
      - aroha.board.maslow
      - aroha.board.erikson
      - aroha.board.parts
      - aroha.board.quantum
      - aroha.boards.all
      type: string
    ProfileUpdate:
      type: object
      properties:
        displayName:
          type:
          - string
          - 'null'
          maxLength: 24
        language:
          $ref: '#/components/schemas/Language'
        defaultBoardId:
          $ref: '#/components/schemas/BoardId'
    Provider:
      enum:
      - apple
      - google
      type: string
    ProviderList:
      type: object
      properties:
        providers:
          type: array
          items:
            $ref: '#/components/schemas/Provider'
      required:
      - providers
    ProviderSignInRequest:
      type: object
      properties:
        provider:
          $ref: '#/components/schemas/Provider'
        idToken:
          type: string
          minLength: 1
          maxLength: 8192
        nonce:
          type: string
          minLength: 1
          description: Its SHA-256 hex digest is the nonce claim.
          maxLength: 256
      required:
      - idToken
      - nonce
      - provider
    Reading:
      type: object
      properties:
        text:
          type: string
          minLength: 1
        topic:
          $ref: '#/components/schemas/Topic'
        requiresSupportMessage:
          type: boolean
      required:
      - requiresSupportMessage
      - text
      - topic
    ReadingRequest:
      type: object
      description: The fields that reading and reply requests share.
      properties:
        boardId:
          $ref: '#/components/schemas/BoardId'
        language:
          $ref: '#/components/schemas/Language'
        topic:
          oneOf:
          - $ref: '#/components/schemas/Topic'
          - $ref: '#/components/schemas/Null'
        visitCount:
          type: integer
          minimum: 0
          description: Visits to the square, including this one.
        squareNumber:
          type: integer
          minimum: 1
        intention:
          type: string
          minLength: 3
          maxLength: 500
        seq:
          type: integer
          minimum: 0
        jumpedFrom:
          type:
          - integer
          - 'null'
          minimum: 1
      required:
      - boardId
      - intention
      - language
      - squareNumber
    Receipt:
      type: object
      properties:
        platform:
          $ref: '#/components/schemas/Platform'
        productId:
          $ref: '#/components/schemas/ProductId'
        receipt:
          type: string
          minLength: 1
          maxLength: 20000
        source:
          $ref: '#/components/schemas/UnlockSource'
      required:
      - platform
      - productId
      - receipt
      - source
    RecentMessage:
      type: object
      properties:
        role:
          $ref: '#/components/schemas/MessageRole'
        text:
          type: string
          maxLength: 8000
      required:
      - role
      - text
    Reflection:
      type: object
      properties:
        id:
          type: string
          format: uuid
        journeyId:
          type: string
          format: uuid
        moveId:
          type:
          - string
          - 'null'
          format: uuid
        text:
          type: string
          minLength: 1
          maxLength: 2000
        updatedAt:
          type: string
          format: date-time
      required:
      - id
      - journeyId
      - text
      - updatedAt
    ReflectionUpload:
      type: object
      properties:
        id:
          type: string
          format: uuid
        journeyId:
          type: string
          format: uuid
        moveId:
          type:
          - string
          - 'null'
          format: uuid
        text:
          type: string
          minLength: 1
          maxLength: 2000
        updatedAt:
          type: string
          format: date-time
        baseUpdatedAt:
          type:
          - string
          - 'null'
          format: date-time
      required:
      - id
      - journeyId
      - text
      - updatedAt
    Reply:
      type: object
      properties:
        intent:
          $ref: '#/components/schemas/Intent'
        text:
          type: string
          minLength: 1
        requiresSupportMessage:
          type: boolean
      required:
      - intent
      - requiresSupportMessage
      - text
    ReplyRequest:
      type: object
      description: The fields that reading and reply requests share.
      properties:
        boardId:
          $ref: '#/components/schemas/BoardId'
        language:
          $ref: '#/components/schemas/Language'
        topic:
          oneOf:
          - $ref: '#/components/schemas/Topic'
          - $ref: '#/components/schemas/Null'
        visitCount:
          type: integer
          minimum: 0
          description: Visits to the square, including this one.
        position:
          type: integer
          minimum: 0
        text:
          type: string
          minLength: 1
          maxLength: 2000
        move:
          $ref: '#/components/schemas/NarratedMove'
        intention:
          type:
          - string
          - 'null'
          minLength: 3
          maxLength: 500
        pendingIntent:
          oneOf:
          - $ref: '#/components/schemas/PendingIntent'
          - $ref: '#/components/schemas/Null'
        recentMessages:
          type: array
          items:
            $ref: '#/components/schemas/RecentMessage'
          description: The latest messages, oldest first.
        path:
          type: array
          items:
            $ref: '#/components/schemas/PathMove'
          description: The latest moves, oldest first and including `move`, for the
            recap.
      required:
      - boardId
      - language
      - position
    SessionStatus:
      enum:
      - lobby
      - playing
      - ended
      type: string
    SessionSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        code:
          type: string
          minLength: 1
        boardId:
          $ref: '#/components/schemas/BoardId'
        status:
          $ref: '#/components/schemas/SessionStatus'
      required:
      - boardId
      - code
      - id
      - status
    SignInResponse:
      type: object
      properties:
        token:
          type: string
          minLength: 1
        user:
          $ref: '#/components/schemas/User'
      required:
      - token
      - user
    Topic:
      enum:
      - decision
      - relationship
      - transition
      - general
      type: string
    Unlock:
      type: object
      properties:
        boardId:
          $ref: '#/components/schemas/BoardId'
        source:
          $ref: '#/components/schemas/UnlockSource'
        grantedAt:
          type: string
          format: date-time
      required:
      - boardId
      - grantedAt
      - source
    UnlockList:
      type: object
      properties:
        unlocks:
          type: array
          items:
            $ref: '#/components/schemas/Unlock'
      required:
      - unlocks
    UnlockSource:
      enum:
      - purchase
      - restore
      type: string
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
          maxLength: 24
        language:
          $ref: '#/components/schemas/Language'
        defaultBoardId:
          $ref: '#/components/schemas/BoardId'
        isGuest:
          type: boolean
        email:
          type:
          - string
          - 'null'
          minLength: 1
        providers:
          type: array
          items:
            $ref: '#/components/schemas/Provider'
        mergedUserIds:
          type: array
          items:
            type: string
            format: uuid
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - defaultBoardId
      - displayName
      - email
      - id
      - isGuest
      - language
      - mergedUserIds
      - providers
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
