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
    Error:
      type: object
      properties:
        code:
          type: string
        detail:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
          description: Messages by field path, such as `moves.0.roll`.
      required:
      - code
      - detail
    GuestSignInRequest:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        A trailing underscore is dropped, so `from_` declares the JSON field `from`.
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
      required:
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
    Provider:
      enum:
      - apple
      - google
      type: string
    SignInResponse:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        A trailing underscore is dropped, so `from_` declares the JSON field `from`.
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - token
      - user
    User:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and named in camelCase in JSON.

        A trailing underscore is dropped, so `from_` declares the JSON field `from`.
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
