openapi: 3.0.3
info:
  title: Degul API
  version: 1.0.0
  description: |
    IDs are UUIDv7 strings and times are epoch milliseconds. A length limit counts grapheme clusters
    after trimming and NFC normalization. Every error is an RFC 9457 problem with a stable `code`.
    An operation with an empty `security` list is open to visitors, and personalized when a token is sent.
security:
  - bearerAuth: []

paths:
  /health:
    get:
      operationId: getHealth
      summary: Report that the process is running
      security: []
      responses:
        '200':
          description: The check passed.
          content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
    head:
      operationId: checkReachability
      summary: Answer the app's network reachability probe
      security: []
      responses:
        '204': { description: The server is reachable. }
  /health/ready:
    get:
      operationId: getReadiness
      summary: Report whether the database accepts queries
      security: []
      responses:
        '200':
          description: The check passed.
          content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }

  /auth/{provider}:
    post:
      operationId: signIn
      summary: Exchange a provider's token for a session, creating the user on first use
      security: []
      parameters:
        - { name: provider, in: path, required: true, schema: { $ref: '#/components/schemas/Provider' } }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/Credential' } } }
      responses:
        '200':
          description: New tokens and their user.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Rotate a refresh token
      description: A used token is accepted again for two minutes. Later reuse revokes the session.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RefreshTokenInput' } } }
      responses:
        '200':
          description: New tokens and their user.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /auth/sign-out:
    post:
      operationId: revokeSession
      summary: Revoke the session that a refresh token belongs to
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RefreshTokenInput' } } }
      responses:
        '204': { description: The session is revoked. }
        default: { $ref: '#/components/responses/ProblemResponse' }

  /me:
    get:
      operationId: getMe
      summary: Get the signed-in user
      responses:
        '200':
          description: The user.
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
    put:
      operationId: updateMe
      summary: Set the nickname and avatar
      description: A nickname that another user has is refused with 409 `nickname_taken`.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ProfileInput' } } }
      responses:
        '200':
          description: The user.
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }

  /media:
    post:
      operationId: uploadImage
      summary: Upload a JPEG or PNG of at most 5 MB and 4096 × 4096 pixels in area
      description: The image is stored as an upright JPEG of at most 1,600 px, without metadata.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '201':
          description: The stored image.
          content: { application/json: { schema: { $ref: '#/components/schemas/UploadedImage' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /media/{id}/{variant}:
    get:
      operationId: getImage
      summary: Download an image
      security: []
      parameters:
        - $ref: '#/components/parameters/ID'
        - { name: variant, in: path, required: true, schema: { type: string, enum: [full.jpg, thumbnail.jpg] } }
      responses:
        '200':
          description: The image.
          headers:
            Cache-Control: { required: true, schema: { type: string } }
          content: { image/jpeg: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/ProblemResponse' }

  /posts:
    get:
      operationId: listPosts
      summary: List posts, newest first
      security: []
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - { name: storeId, in: query, schema: { type: string, format: uuid } }
        - { name: authorId, in: query, schema: { type: string, format: uuid } }
        - { name: kind, in: query, schema: { $ref: '#/components/schemas/PostKind' } }
      responses:
        '200':
          description: One page of posts.
          content: { application/json: { schema: { $ref: '#/components/schemas/PostPage' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
    post:
      operationId: createPost
      summary: Create a post
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PostInput' } } }
      responses:
        '201':
          description: The post.
          content: { application/json: { schema: { $ref: '#/components/schemas/Post' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /posts/{id}:
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: getPost
      summary: Get a post
      security: []
      responses:
        '200':
          description: The post.
          content: { application/json: { schema: { $ref: '#/components/schemas/Post' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /posts/{id}/like:
    parameters:
      - $ref: '#/components/parameters/ID'
    post:
      operationId: setLike
      summary: Set whether the member likes a post; repeating a request changes nothing
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LikeInput' } } }
      responses:
        '200':
          description: The resulting state.
          content: { application/json: { schema: { $ref: '#/components/schemas/LikeState' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }

  /stores:
    get:
      operationId: listStoresInArea
      summary: List the 200 stores nearest the centre of a viewport
      security: []
      parameters:
        - name: bbox
          in: query
          required: true
          description: '`west,south,east,north` in degrees.'
          schema: { type: string }
        - name: geohashPrefix
          in: query
          explode: false
          schema: { type: array, maxItems: 64, items: { type: string, pattern: '^[0-9b-hjkmnp-z]{1,9}$' } }
        - name: categories
          in: query
          explode: false
          description: A store matches if it has any of them.
          schema: { type: array, items: { $ref: '#/components/schemas/Category' } }
      responses:
        '200':
          description: The stores, nearest the centre first.
          content: { application/json: { schema: { $ref: '#/components/schemas/StoreArea' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
    post:
      operationId: createStore
      summary: Register a store that the member owns
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/StoreInput' } } }
      responses:
        '201':
          description: The store.
          content: { application/json: { schema: { $ref: '#/components/schemas/Store' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /stores/{id}:
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: getStore
      summary: Get a store
      security: []
      responses:
        '200':
          description: The store.
          content: { application/json: { schema: { $ref: '#/components/schemas/Store' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }

  /search:
    get:
      operationId: search
      summary: Search stores; an empty query lists the newest
      security: []
      parameters:
        - { name: scope, in: query, required: true, schema: { type: string, enum: [stores] } }
        - { name: q, in: query, schema: { type: string, maxLength: 200 } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of results.
          content: { application/json: { schema: { $ref: '#/components/schemas/StorePage' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    ID: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      allowEmptyValue: true
      schema: { type: string }
    Limit:
      name: limit
      in: query
      schema: { type: integer, minimum: 1, maximum: 50, default: 20 }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: A member's repeated request with the same key returns the resource that the first one created.
      schema: { type: string, pattern: '^[!-~]{1,128}$' }

  responses:
    ProblemResponse:
      description: The request failed.
      content: { application/problem+json: { schema: { $ref: '#/components/schemas/Problem' } } }

  schemas:
    Problem:
      type: object
      required: [title, status, code, detail]
      properties:
        title: { type: string }
        status: { type: integer }
        code: { $ref: '#/components/schemas/ProblemCode' }
        detail: { type: string }
        errors: { type: array, items: { $ref: '#/components/schemas/FieldError' } }
    ProblemCode:
      type: string
      enum:
        - malformed_request
        - validation_failed
        - unauthenticated
        - sign_in_refused
        - forbidden
        - nickname_required
        - nickname_taken
        - not_found
        - method_not_allowed
        - body_too_large
        - image_too_large
        - image_unsupported
        - image_corrupt
        - unavailable
        - internal
    FieldError:
      type: object
      required: [field, code, detail]
      properties:
        field: { type: string }
        code: { type: string, enum: [required, too_short, too_long, too_many, invalid, not_found] }
        limit: { type: integer, description: The bound that was violated. }
        detail: { type: string }
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }
    ContentStatus:
      type: string
      description: Hidden content reaches only its author and moderators.
      enum: [active, hidden]

    Provider:
      type: string
      description: '`platform` is Apple or Google, `regionalA` is Kakao and `regionalB` is Naver.'
      enum: [platform, regionalA, regionalB]
    Credential:
      type: object
      required: [token]
      properties:
        token: { type: string, minLength: 1, maxLength: 8192 }
    RefreshTokenInput:
      type: object
      required: [refreshToken]
      properties:
        refreshToken: { type: string }
    Session:
      type: object
      required: [accessToken, refreshToken, user]
      properties:
        accessToken: { type: string, description: Valid for 15 minutes. }
        refreshToken: { type: string, description: Valid for 90 days. }
        user: { $ref: '#/components/schemas/User' }
    User:
      type: object
      required: [id, provider, role, createdAt]
      properties:
        id: { type: string, format: uuid }
        provider: { $ref: '#/components/schemas/Provider' }
        nickname: { type: string, description: Absent until it is set. Writes need one. }
        avatarUrl: { type: string }
        role: { type: string, enum: [member, moderator] }
        createdAt: { type: integer, format: int64 }
    ProfileInput:
      type: object
      required: [nickname]
      properties:
        nickname: { type: string, description: 2 to 16 characters. }
        avatarUrl:
          type: string
          description: The `url` of an upload. An empty string removes the avatar; omitting the field keeps it.
    Author:
      type: object
      description: The public part of a user. Absent where the account was deleted.
      required: [id, nickname]
      properties:
        id: { type: string, format: uuid }
        nickname: { type: string }
        avatarUrl: { type: string }

    UploadedImage:
      type: object
      required: [url, thumbnailUrl, width, height]
      properties:
        url: { type: string }
        thumbnailUrl: { type: string }
        width: { type: integer }
        height: { type: integer }

    PostKind:
      type: string
      enum: [feed, store]
    PostInput:
      type: object
      required: [text]
      properties:
        text: { type: string, description: 1 to 300 characters. }
        kind: { $ref: '#/components/schemas/PostKind' }
        storeId:
          type: string
          format: uuid
          nullable: true
          description: Required for a store post, whose author must own the store.
        images: { type: array, description: Up to 4 URLs of the member's uploads., items: { type: string } }
    Post:
      type: object
      required: [id, authorId, kind, text, images, thumbnails, likeCount, commentCount, viewCount, liked, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        authorId: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/Author' }
        storeId: { type: string, format: uuid }
        store: { $ref: '#/components/schemas/StoreReference' }
        kind: { $ref: '#/components/schemas/PostKind' }
        text: { type: string }
        images: { type: array, items: { type: string } }
        thumbnails: { type: array, description: One URL for each of `images`., items: { type: string } }
        likeCount: { type: integer }
        commentCount: { type: integer }
        viewCount: { type: integer }
        liked: { type: boolean, description: Whether the viewer likes the post. }
        status: { $ref: '#/components/schemas/ContentStatus' }
        createdAt: { type: integer, format: int64 }
        editedAt: { type: integer, format: int64 }
    PostPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Post' } }
        nextCursor: { type: string, nullable: true }
    LikeInput:
      type: object
      required: [liked]
      properties:
        liked: { type: boolean }
    LikeState:
      type: object
      required: [liked, likeCount]
      properties:
        liked: { type: boolean }
        likeCount: { type: integer }

    Category:
      type: string
      enum: [capsule_toys, figures, character_goods, trading_cards, lottery_prize_goods, other]
    StoreInput:
      type: object
      required: [name, categories, lat, lng, address]
      properties:
        name: { type: string, description: 2 to 40 characters. }
        categories: { type: array, description: 1 to 3 categories., items: { $ref: '#/components/schemas/Category' } }
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lng: { type: number, format: double, minimum: -180, maximum: 180 }
        address: { type: string, description: 1 to 200 characters. }
        description: { type: string, description: 'Up to 1,000 characters.' }
        tags: { type: array, description: Up to 10 tags of 1 to 20 characters., items: { type: string } }
        images:
          type: array
          description: Up to 8 URLs of the member's uploads. The first is the cover.
          items: { type: string }
        phone: { type: string, description: A number without a country code is read as Korean. }
        website: { type: string, description: An HTTP or HTTPS address. The default scheme is HTTPS. }
    StoreReference:
      type: object
      description: Absent beside a `storeId` where the store was removed.
      required: [id, ownerId, name]
      properties:
        id: { type: string, format: uuid }
        ownerId: { type: string, format: uuid }
        name: { type: string }
        thumbnailUrl: { type: string }
    StoreSummary:
      type: object
      required: [id, name, categories, lat, lng, address, reviewCount, ratingSum, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        categories: { type: array, items: { $ref: '#/components/schemas/Category' } }
        thumbnailUrl: { type: string, description: The thumbnail of the cover image. }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        address: { type: string }
        reviewCount: { type: integer }
        ratingSum: { type: integer }
        status: { $ref: '#/components/schemas/ContentStatus' }
        createdAt: { type: integer, format: int64 }
    Store:
      allOf:
        - $ref: '#/components/schemas/StoreSummary'
        - type: object
          required: [ownerId, description, tags, images, geohash, postCount, storePostCount, updatedAt]
          properties:
            ownerId: { type: string, format: uuid }
            owner: { $ref: '#/components/schemas/Author' }
            description: { type: string }
            tags: { type: array, items: { type: string } }
            images: { type: array, items: { type: string } }
            phone: { type: string }
            website: { type: string }
            geohash: { type: string }
            postCount: { type: integer, description: Active posts of both kinds. }
            storePostCount: { type: integer, description: Active posts of kind `store`. }
            updatedAt: { type: integer, format: int64 }
    StorePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StoreSummary' } }
        nextCursor: { type: string, nullable: true }
    StoreArea:
      type: object
      required: [items, hasMore]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StoreSummary' } }
        hasMore: { type: boolean, description: Whether more than 200 stores match. }
