openapi: 3.0.3
info:
  title: Degul API
  version: 1.2.0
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
  /auth/nonce:
    post:
      operationId: createNonce
      summary: Issue a single-use nonce for a sign-in attempt
      security: []
      responses:
        '200':
          description: The nonce, valid for 10 minutes.
          content: { application/json: { schema: { $ref: '#/components/schemas/Nonce' } } }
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
    delete:
      operationId: deleteMe
      summary: Delete the account
      description: |
        Deletes the profile, stores, likes, tag additions and sessions, and revokes the provider link.
        Posts, comments and reviews stay without an author unless `deleteContent` is true.
      requestBody:
        content: { application/json: { schema: { $ref: '#/components/schemas/AccountDeletion' } } }
      responses:
        '204':
          description: The account is deleted.
        default: { $ref: '#/components/responses/ProblemResponse' }
  /me/blocks:
    get:
      operationId: listBlockedUsers
      summary: List blocked members, most recent first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of members.
          content: { application/json: { schema: { $ref: '#/components/schemas/AuthorPage' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /me/blocks/{id}:
    parameters:
      - $ref: '#/components/parameters/ID'
    put:
      operationId: blockUser
      summary: Block a member, whose content then is not visible to the sender
      responses:
        '204':
          description: The member is blocked.
        default: { $ref: '#/components/responses/ProblemResponse' }
    delete:
      operationId: unblockUser
      summary: Unblock a member
      responses:
        '204':
          description: The member is not blocked.
        default: { $ref: '#/components/responses/ProblemResponse' }
  /me/saved-stores:
    get:
      operationId: listSavedStores
      summary: List saved stores, most recent first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of stores.
          content: { application/json: { schema: { $ref: '#/components/schemas/StorePage' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /me/saved-stores/{id}:
    parameters:
      - $ref: '#/components/parameters/ID'
    put:
      operationId: saveStore
      summary: Save a store
      responses:
        '204':
          description: The store is saved.
        default: { $ref: '#/components/responses/ProblemResponse' }
    delete:
      operationId: unsaveStore
      summary: Remove a saved store
      responses:
        '204':
          description: The store is not saved.
        default: { $ref: '#/components/responses/ProblemResponse' }
  /me/watched-goods:
    get:
      operationId: listWatches
      summary: List watched goods, most recent first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of watches.
          content: { application/json: { schema: { $ref: '#/components/schemas/WatchPage' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
    post:
      operationId: createWatch
      summary: Watch a goods label; repeating a request changes nothing
      description: A member can watch 100 labels.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/GoodsLabelInput' } } }
      responses:
        '200':
          description: The watch.
          content: { application/json: { schema: { $ref: '#/components/schemas/Watch' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /me/watched-goods/{id}:
    parameters:
      - $ref: '#/components/parameters/ID'
    delete:
      operationId: deleteWatch
      summary: Stop watching a goods label
      responses:
        '204':
          description: The member has no such watch.
        default: { $ref: '#/components/responses/ProblemResponse' }

  /users/{id}:
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: getProfile
      summary: Get a member's public profile
      security: []
      responses:
        '200':
          description: The profile.
          content: { application/json: { schema: { $ref: '#/components/schemas/Profile' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /users/{id}/stores:
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: listUserStores
      summary: List a member's stores, newest first
      security: []
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of stores.
          content: { application/json: { schema: { $ref: '#/components/schemas/StorePage' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /users/{id}/reviews:
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: listUserReviews
      summary: List a member's reviews, newest first
      security: []
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of reviews.
          content: { application/json: { schema: { $ref: '#/components/schemas/ReviewPage' } } }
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
    put:
      operationId: updatePost
      summary: Replace the text, images and store of the member's post
      description: The kind of a post, and the store of a store post, do not change.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PostInput' } } }
      responses:
        '200':
          description: The post.
          content: { application/json: { schema: { $ref: '#/components/schemas/Post' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
    delete:
      operationId: deletePost
      summary: Delete the member's post and its images
      responses:
        '204':
          description: The post is deleted.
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
  /posts/{id}/view:
    parameters:
      - $ref: '#/components/parameters/ID'
    post:
      operationId: recordView
      summary: Count a view, once per member in 24 hours
      responses:
        '200':
          description: The resulting count.
          content: { application/json: { schema: { $ref: '#/components/schemas/ViewState' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /posts/{id}/comments:
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: listComments
      summary: List comments, oldest first, each followed by its replies
      security: []
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of comments and replies.
          content: { application/json: { schema: { $ref: '#/components/schemas/CommentPage' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
    post:
      operationId: createComment
      summary: Write a comment or a reply
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CommentInput' } } }
      responses:
        '201':
          description: The comment.
          content: { application/json: { schema: { $ref: '#/components/schemas/Comment' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /comments/{id}:
    parameters:
      - $ref: '#/components/parameters/ID'
    put:
      operationId: updateComment
      summary: Replace the text of the member's comment
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CommentInput' } } }
      responses:
        '200':
          description: The comment.
          content: { application/json: { schema: { $ref: '#/components/schemas/Comment' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
    delete:
      operationId: deleteComment
      summary: Delete the member's comment
      responses:
        '204':
          description: The comment is deleted.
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
        - name: goods
          in: query
          description: A store matches if a goods tag contains this text, ignoring case, width and spacing.
          schema: { type: string, maxLength: 200 }
        - { name: openNow, in: query, schema: { type: boolean } }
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
  /stores/similar:
    get:
      operationId: listSimilarStores
      summary: List up to 5 stores with a similar name within 100 m
      security: []
      parameters:
        - { name: name, in: query, required: true, schema: { type: string, maxLength: 200 } }
        - { name: lat, in: query, required: true, schema: { $ref: '#/components/schemas/Latitude' } }
        - { name: lng, in: query, required: true, schema: { $ref: '#/components/schemas/Longitude' } }
      responses:
        '200':
          description: The possible duplicates.
          content: { application/json: { schema: { $ref: '#/components/schemas/StoreList' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /stores/nearest:
    get:
      operationId: listNearestStores
      summary: List the 5 nearest stores that have a goods tag, at any distance
      security: []
      parameters:
        - { name: goods, in: query, required: true, schema: { type: string, maxLength: 200 } }
        - { name: lat, in: query, required: true, schema: { $ref: '#/components/schemas/Latitude' } }
        - { name: lng, in: query, required: true, schema: { $ref: '#/components/schemas/Longitude' } }
      responses:
        '200':
          description: The stores, nearest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/StoreList' } } }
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
    put:
      operationId: updateStore
      summary: Replace the fields of the member's store
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/StoreInput' } } }
      responses:
        '200':
          description: The store.
          content: { application/json: { schema: { $ref: '#/components/schemas/Store' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
    delete:
      operationId: deleteStore
      summary: Delete the member's store and its images
      responses:
        '204':
          description: The store is deleted.
        default: { $ref: '#/components/responses/ProblemResponse' }
  /stores/{id}/review:
    parameters:
      - $ref: '#/components/parameters/ID'
    put:
      operationId: saveReview
      summary: Write or replace the member's review
      description: An owner cannot review their own store.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReviewInput' } } }
      responses:
        '200':
          description: The review.
          content: { application/json: { schema: { $ref: '#/components/schemas/Review' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
    delete:
      operationId: deleteReview
      summary: Delete the member's review
      responses:
        '204':
          description: The review is deleted.
        default: { $ref: '#/components/responses/ProblemResponse' }
  /stores/{id}/reviews:
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: listStoreReviews
      summary: List a store's reviews, newest first
      security: []
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of reviews.
          content: { application/json: { schema: { $ref: '#/components/schemas/ReviewPage' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /stores/{id}/goods-tags:
    parameters:
      - $ref: '#/components/parameters/ID'
    post:
      operationId: addGoodsTag
      summary: Add a goods tag, which counts once per member
      description: Adding also reports the goods as in stock. A store can have 100 tags.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/GoodsLabelInput' } } }
      responses:
        '200':
          description: The tag.
          content: { application/json: { schema: { $ref: '#/components/schemas/GoodsTag' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }

  /goods-tags/{id}:
    parameters:
      - $ref: '#/components/parameters/ID'
    delete:
      operationId: removeGoodsTag
      summary: Remove the member's own addition; the tag goes with its last addition
      responses:
        '204':
          description: The addition is removed.
        default: { $ref: '#/components/responses/ProblemResponse' }
  /goods-tags/{id}/availability:
    parameters:
      - $ref: '#/components/parameters/ID'
    put:
      operationId: reportAvailability
      summary: Report whether the goods are in stock, without changing the tag's count
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AvailabilityInput' } } }
      responses:
        '200':
          description: The tag.
          content: { application/json: { schema: { $ref: '#/components/schemas/GoodsTag' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /goods:
    get:
      operationId: suggestGoods
      summary: Suggest up to 8 labels that contain `q`, or the most common for an empty query
      security: []
      parameters:
        - { name: q, in: query, allowEmptyValue: true, schema: { type: string, maxLength: 200 } }
      responses:
        '200':
          description: The labels.
          content: { application/json: { schema: { $ref: '#/components/schemas/GoodsList' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /goods/trending:
    get:
      operationId: listTrendingGoods
      summary: List the 8 labels most reported in the last 7 days
      security: []
      responses:
        '200':
          description: The labels.
          content: { application/json: { schema: { $ref: '#/components/schemas/GoodsList' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }

  /search:
    get:
      operationId: search
      summary: Search stores or posts; an empty query matches everything
      description: |
        Every whitespace-separated term must match as a substring, ignoring case, width and spacing.
        Stores match on name, tags, goods tags and address, name matches first. `sort` applies to posts.
      security: []
      parameters:
        - { name: scope, in: query, required: true, schema: { $ref: '#/components/schemas/SearchScope' } }
        - { name: q, in: query, allowEmptyValue: true, schema: { type: string, maxLength: 200 } }
        - { name: sort, in: query, schema: { $ref: '#/components/schemas/PostSort' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of results.
          content: { application/json: { schema: { $ref: '#/components/schemas/SearchPage' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /places:
    get:
      operationId: suggestPlaces
      summary: Suggest up to 8 places, preferring those near `lat` and `lng`
      security: []
      parameters:
        - { name: q, in: query, allowEmptyValue: true, schema: { type: string, maxLength: 200 } }
        - { name: lat, in: query, schema: { $ref: '#/components/schemas/Latitude' } }
        - { name: lng, in: query, schema: { $ref: '#/components/schemas/Longitude' } }
        - $ref: '#/components/parameters/AcceptLanguage'
      responses:
        '200':
          description: The places, best match first.
          content: { application/json: { schema: { $ref: '#/components/schemas/PlaceList' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /geocode/reverse:
    get:
      operationId: reverseGeocode
      summary: Get the address of a coordinate, to neighbourhood level in Korea
      security: []
      parameters:
        - { name: lat, in: query, required: true, schema: { $ref: '#/components/schemas/Latitude' } }
        - { name: lng, in: query, required: true, schema: { $ref: '#/components/schemas/Longitude' } }
        - $ref: '#/components/parameters/AcceptLanguage'
      responses:
        '200':
          description: The address.
          content: { application/json: { schema: { $ref: '#/components/schemas/Address' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }

  /notifications:
    get:
      operationId: listNotifications
      summary: List the member's notifications, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of notifications.
          content: { application/json: { schema: { $ref: '#/components/schemas/NotificationPage' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /notifications/unread-count:
    get:
      operationId: getUnreadCount
      summary: Count unread notifications, up to 100
      responses:
        '200':
          description: The count.
          content: { application/json: { schema: { $ref: '#/components/schemas/UnreadCount' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /notifications/read:
    post:
      operationId: markNotificationsRead
      summary: Mark notifications as read
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReadMarker' } } }
      responses:
        '200':
          description: The remaining count.
          content: { application/json: { schema: { $ref: '#/components/schemas/UnreadCount' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }

  /reports:
    post:
      operationId: createReport
      summary: Report content or a member
      description: The target must be visible to the member. Their own content or account is refused with 403.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReportInput' } } }
      responses:
        '201':
          description: The member's open report of that target, new or existing.
          content: { application/json: { schema: { $ref: '#/components/schemas/Report' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /moderation/reports:
    get:
      operationId: listReportGroups
      summary: List reports grouped by target, newest first; for moderators
      description: Without `state`, the groups of every state are listed.
      parameters:
        - { name: state, in: query, schema: { $ref: '#/components/schemas/ReportState' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of groups.
          content: { application/json: { schema: { $ref: '#/components/schemas/ReportGroupPage' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /moderation/actions:
    post:
      operationId: applyModerationAction
      summary: Hide or unhide content, reset a profile, or dismiss reports; for moderators
      description: |
        `hide` and `unhide` apply to content, and to a store together with its store posts. `reset_profile` gives
        a `user` a random nickname and deletes the avatar. `hide` and `reset_profile` mark the open reports as actioned.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ModerationAction' } } }
      responses:
        '204':
          description: The action is applied.
        default: { $ref: '#/components/responses/ProblemResponse' }
  /moderation/suspensions/{id}:
    parameters:
      - $ref: '#/components/parameters/ID'
    put:
      operationId: suspendUser
      summary: Suspend a member and mark their open reports as actioned; for moderators
      description: A moderator cannot be suspended.
      responses:
        '204':
          description: The member can read, but cannot publish.
        default: { $ref: '#/components/responses/ProblemResponse' }
    delete:
      operationId: unsuspendUser
      summary: End a suspension; for moderators
      responses:
        '204':
          description: The member is not suspended.
        default: { $ref: '#/components/responses/ProblemResponse' }

  /ws:
    get:
      operationId: openWebSocket
      summary: Open the WebSocket
      description: |
        Each text frame is one `ClientMessage` or `ServerMessage`. Events carry IDs and counts, never text.
        A connection can join 50 channels. It is closed if it sends a malformed message or one above 2 kB,
        leaves two protocol pings unanswered, or falls 128 messages behind.
      security: []
      responses:
        '101': { description: The connection is upgraded. }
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
    AcceptLanguage: { name: Accept-Language, in: header, schema: { type: string } }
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
        - suspended
        - limit_reached
        - rate_limited
        - unavailable
        - internal
    FieldError:
      type: object
      required: [field, code, detail]
      properties:
        field: { type: string }
        code: { type: string, enum: [required, too_short, too_long, too_many, invalid, not_found, blocked_word] }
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
        token: { type: string, minLength: 1, maxLength: 8192, description: "An ID token, or Naver's authorization code." }
        nonce: { type: string, maxLength: 200, description: 'From `POST /auth/nonce`. It is also the `state` of a Naver request.' }
        codeVerifier: { type: string, maxLength: 200, description: Naver's PKCE verifier. }
        authorizationCode: { type: string, maxLength: 2000, description: "Apple's code, which revocation needs." }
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
      required: [id, provider, role, isSuspended, createdAt]
      properties:
        id: { type: string, format: uuid }
        provider: { $ref: '#/components/schemas/Provider' }
        nickname: { type: string, description: Absent until it is set. Writes need one. }
        avatarUrl: { type: string }
        role: { type: string, enum: [member, moderator] }
        isSuspended: { type: boolean }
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
    AuthorPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Author' } }
        nextCursor: { type: string, nullable: true }
    Nonce:
      type: object
      required: [nonce]
      properties:
        nonce: { type: string }
    AccountDeletion:
      type: object
      description: A fresh `credential` lets the server revoke an Apple or Naver link. One of another identity is ignored.
      properties:
        deleteContent: { type: boolean, description: "Also delete the member's posts, comments and reviews." }
        credential: { $ref: '#/components/schemas/Credential' }
    Profile:
      type: object
      required: [id, nickname, postCount, storeCount, reviewCount, isBlocked, createdAt]
      properties:
        id: { type: string, format: uuid }
        nickname: { type: string }
        avatarUrl: { type: string }
        postCount: { type: integer }
        storeCount: { type: integer }
        reviewCount: { type: integer }
        isBlocked: { type: boolean, description: Whether the viewer blocks the member. }
        isSuspended: { type: boolean, description: Present for moderators. }
        createdAt: { type: integer, format: int64 }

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
        isStoreOwnerBlocked: { type: boolean, description: True if `store` is absent because the viewer blocks its owner. }
        kind: { $ref: '#/components/schemas/PostKind' }
        text: { type: string }
        images: { type: array, items: { type: string } }
        thumbnails: { type: array, description: One URL for each of `images`., items: { type: string } }
        likeCount: { type: integer }
        commentCount: { type: integer }
        viewCount: { type: integer }
        liked: { type: boolean, description: Whether the viewer likes the post. }
        status: { $ref: '#/components/schemas/ContentStatus' }
        hiddenReason: { $ref: '#/components/schemas/ReportReason' }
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
    ViewState:
      type: object
      required: [viewCount]
      properties:
        viewCount: { type: integer }

    CommentInput:
      type: object
      required: [text]
      properties:
        text: { type: string, description: 1 to 300 characters. }
        parentId: { type: string, format: uuid, nullable: true, description: A top-level comment of the post. An update ignores it. }
    Comment:
      type: object
      description: A comment that is not visible but has visible replies is a placeholder with status `deleted`, the text "Deleted comment" and no author.
      required: [id, postId, text, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        postId: { type: string, format: uuid }
        parentId: { type: string, format: uuid }
        authorId: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/Author' }
        text: { type: string }
        status: { type: string, enum: [active, hidden, deleted] }
        hiddenReason: { $ref: '#/components/schemas/ReportReason' }
        createdAt: { type: integer, format: int64 }
        editedAt: { type: integer, format: int64 }
    CommentPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Comment' } }
        nextCursor: { type: string, nullable: true }

    Category:
      type: string
      enum: [capsule_toys, figures, character_goods, trading_cards, lottery_prize_goods, other]
    StoreInput:
      type: object
      required: [name, categories, lat, lng, address]
      properties:
        name: { type: string, description: 2 to 40 characters. }
        categories: { type: array, description: 1 to 3 categories., items: { $ref: '#/components/schemas/Category' } }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        address: { type: string, description: 1 to 200 characters. }
        description: { type: string, description: 'Up to 1,000 characters.' }
        tags: { type: array, description: Up to 10 tags of 1 to 20 characters., items: { type: string } }
        images:
          type: array
          description: Up to 8 URLs of the member's uploads. The first is the cover.
          items: { type: string }
        phone: { type: string, description: A number without a country code is read as Korean. }
        website: { type: string, description: An HTTP or HTTPS address. The default scheme is HTTPS. }
        openingHours:
          type: array
          description: At most one entry per weekday. A missing weekday is closed; no entries means unknown.
          items: { $ref: '#/components/schemas/DailyHours' }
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
        openState: { $ref: '#/components/schemas/OpenState' }
        matchedGoods: { $ref: '#/components/schemas/GoodsMatch' }
        matchedTag: { type: string, description: The owner's tag that a search matched. }
        status: { $ref: '#/components/schemas/ContentStatus' }
        createdAt: { type: integer, format: int64 }
    Store:
      allOf:
        - $ref: '#/components/schemas/StoreSummary'
        - type: object
          required: [ownerId, description, tags, images, geohash, postCount, storePostCount, ratingCounts, goodsTags, openingHours, timeZone, saved, updatedAt]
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
            ratingCounts: { type: array, description: 'The numbers of 1-star to 5-star reviews.', items: { type: integer } }
            myReview: { $ref: '#/components/schemas/Review' }
            goodsTags: { type: array, description: Highest count first., items: { $ref: '#/components/schemas/GoodsTag' } }
            openingHours: { type: array, items: { $ref: '#/components/schemas/DailyHours' } }
            timeZone: { type: string, description: The IANA time zone of the coordinate. }
            saved: { type: boolean, description: Whether the viewer saved the store. }
            hiddenReason: { $ref: '#/components/schemas/ReportReason' }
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
    StoreList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StoreSummary' } }
    Latitude: { type: number, format: double, minimum: -90, maximum: 90 }
    Longitude: { type: number, format: double, minimum: -180, maximum: 180 }
    LocalTime: { type: string, pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$' }
    DailyHours:
      type: object
      description: Local times. A store whose `closesAt` is not after `opensAt` closes on the next day.
      required: [weekday, opensAt, closesAt]
      properties:
        weekday: { type: integer, minimum: 1, maximum: 7, description: Monday is 1. }
        opensAt: { $ref: '#/components/schemas/LocalTime' }
        closesAt: { $ref: '#/components/schemas/LocalTime' }
    OpenState:
      type: object
      description: Absent if the hours are unknown. `nextChange` is absent if the store never closes.
      required: [isOpen]
      properties:
        isOpen: { type: boolean }
        nextChange: { $ref: '#/components/schemas/OpenStateChange' }
    OpenStateChange:
      type: object
      required: [at, weekday, time]
      properties:
        at: { type: integer, format: int64 }
        weekday: { type: integer, description: The local weekday. }
        time: { type: string, description: "The local time, as HH:MM." }

    ReviewInput:
      type: object
      required: [rating, text]
      properties:
        rating: { type: integer, minimum: 1, maximum: 5 }
        text: { type: string, description: 1 to 300 characters. }
    Review:
      type: object
      required: [id, storeId, authorId, rating, text, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        storeId: { type: string, format: uuid }
        store: { $ref: '#/components/schemas/StoreReference' }
        isStoreOwnerBlocked: { type: boolean, description: True if `store` is absent because the viewer blocks its owner. }
        authorId: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/Author' }
        rating: { type: integer }
        text: { type: string }
        status: { $ref: '#/components/schemas/ContentStatus' }
        hiddenReason: { $ref: '#/components/schemas/ReportReason' }
        createdAt: { type: integer, format: int64 }
        editedAt: { type: integer, format: int64 }
    ReviewPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Review' } }
        nextCursor: { type: string, nullable: true }

    GoodsLabelInput:
      type: object
      required: [label]
      properties:
        label: { type: string, description: "1 to 20 characters. It is lower-cased, and matched ignoring width and spacing." }
    Availability:
      type: string
      enum: [in_stock, sold_out]
    AvailabilityInput:
      type: object
      required: [availability]
      properties:
        availability: { $ref: '#/components/schemas/Availability' }
    StockReport:
      type: object
      required: [availability, reportedAt]
      properties:
        availability: { $ref: '#/components/schemas/Availability' }
        reportedAt: { type: integer, format: int64 }
    GoodsTag:
      type: object
      required: [id, storeId, label, count, addedByMe, lastReport, status]
      properties:
        id: { type: string, format: uuid }
        storeId: { type: string, format: uuid }
        label: { type: string }
        count: { type: integer, description: The number of members who added the tag. }
        addedByMe: { type: boolean }
        watchId: { type: string, format: uuid, description: Present if the viewer watches the label. }
        lastReport: { $ref: '#/components/schemas/StockReport' }
        status: { $ref: '#/components/schemas/ContentStatus' }
        hiddenReason: { $ref: '#/components/schemas/ReportReason' }
    GoodsMatch:
      type: object
      description: The goods tag that a search or a `goods` filter matched.
      required: [label, lastReport]
      properties:
        label: { type: string }
        lastReport: { $ref: '#/components/schemas/StockReport' }
    Goods:
      type: object
      required: [label, storeCount]
      properties:
        label: { type: string }
        storeCount: { type: integer }
    GoodsList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Goods' } }
    Watch:
      type: object
      required: [id, label]
      properties:
        id: { type: string, format: uuid }
        label: { type: string }
    WatchPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Watch' } }
        nextCursor: { type: string, nullable: true }

    SearchScope:
      type: string
      enum: [stores, posts]
    PostSort:
      type: string
      enum: [newest, likes, comments, views]
    SearchPage:
      description: The `scope` of the request selects the variant.
      anyOf:
        - $ref: '#/components/schemas/StoreSearchPage'
        - $ref: '#/components/schemas/PostSearchPage'
    StoreSearchPage:
      type: object
      required: [items, nextCursor, scope, limited]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StoreSummary' } }
        nextCursor: { type: string, nullable: true }
        scope: { $ref: '#/components/schemas/SearchScope' }
        limited: { type: boolean, description: True if the index was unavailable and only prefixes were matched. }
    PostSearchPage:
      type: object
      required: [items, nextCursor, scope, limited]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Post' } }
        nextCursor: { type: string, nullable: true }
        scope: { $ref: '#/components/schemas/SearchScope' }
        limited: { type: boolean, description: True if the index was unavailable and only prefixes were matched. }
    Place:
      type: object
      required: [name, region, lat, lng, zoom]
      properties:
        name: { type: string }
        region: { type: string, description: "The enclosing areas, which tell namesakes apart." }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        zoom: { type: integer, description: The map zoom level that shows the whole place. }
    PlaceList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Place' } }
    Address:
      type: object
      required: [address]
      properties:
        address: { type: string }

    NotificationType:
      type: string
      enum: [comment, reply, like, review, store_post, goods_seen, content_hidden, content_restored, report_actioned, report_dismissed]
    Notification:
      type: object
      description: |
        It opens `postId` if that is present, and otherwise `store`. Moderation results have no `actor`.
        `content_hidden` without `postId` and `store` means that a moderator reset the recipient's profile.
      required: [id, type, actorCount, isRead, createdAt]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/NotificationType' }
        actor: { $ref: '#/components/schemas/Author' }
        actorCount: { type: integer, description: "The number of members who liked the post, of whom `actor` is the latest. Otherwise 1." }
        postId: { type: string, format: uuid }
        store: { $ref: '#/components/schemas/StoreReference' }
        excerpt: { type: string, description: "The current text of the comment, post or review, or the goods label." }
        reason: { $ref: '#/components/schemas/ReportReason' }
        isRead: { type: boolean }
        createdAt: { type: integer, format: int64 }
    NotificationPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        nextCursor: { type: string, nullable: true }
    UnreadCount:
      type: object
      required: [unreadCount]
      properties:
        unreadCount: { type: integer }
    ReadMarker:
      type: object
      required: [until]
      properties:
        until: { type: integer, format: int64, minimum: 0, maximum: 253370764800000, description: "The `createdAt` of the newest notification that the member has seen." }

    TargetType:
      type: string
      enum: [post, comment, review, store, goods_tag, user]
    ReportReason:
      type: string
      description: '`closed_down` applies only to a store.'
      enum: [spam, scam, harassment, inappropriate, false_information, closed_down, other]
    ReportState:
      type: string
      enum: [open, actioned, dismissed]
    ReportInput:
      type: object
      required: [targetType, targetId, reason]
      properties:
        targetType: { $ref: '#/components/schemas/TargetType' }
        targetId: { type: string, format: uuid }
        reason: { $ref: '#/components/schemas/ReportReason' }
    Report:
      type: object
      required: [id, targetType, targetId, reporterId, reason, state, createdAt]
      properties:
        id: { type: string, format: uuid }
        targetType: { $ref: '#/components/schemas/TargetType' }
        targetId: { type: string, format: uuid }
        reporterId: { type: string, format: uuid }
        reason: { $ref: '#/components/schemas/ReportReason' }
        state: { $ref: '#/components/schemas/ReportState' }
        createdAt: { type: integer, format: int64 }
    ReasonCount:
      type: object
      required: [reason, count]
      properties:
        reason: { $ref: '#/components/schemas/ReportReason' }
        count: { type: integer }
    ReportGroup:
      type: object
      required: [id, targetType, targetId, targetStatus, texts, reportCount, reasons, state, createdAt]
      properties:
        id: { type: string, format: uuid, description: The ID of the group's first report. }
        targetType: { $ref: '#/components/schemas/TargetType' }
        targetId: { type: string, format: uuid }
        targetStatus: { type: string, enum: [active, hidden, deleted], description: A suspended member is `hidden`. }
        author: { $ref: '#/components/schemas/Author' }
        texts: { type: array, description: Each distinct text as it was when reported., items: { type: string } }
        thumbnailUrl: { type: string }
        postId: { type: string, format: uuid, description: The post that shows the target. }
        storeId: { type: string, format: uuid, description: "The store that shows the target, if no post does." }
        reportCount: { type: integer }
        reasons: { type: array, items: { $ref: '#/components/schemas/ReasonCount' } }
        state: { $ref: '#/components/schemas/ReportState' }
        createdAt: { type: integer, format: int64 }
        resolvedBy: { $ref: '#/components/schemas/Author' }
        resolvedAt: { type: integer, format: int64 }
    ReportGroupPage:
      type: object
      required: [items, nextCursor, openCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ReportGroup' } }
        nextCursor: { type: string, nullable: true }
        openCount: { type: integer, description: The number of targets with open reports. }
    ModerationAction:
      type: object
      description: '`hide` and `reset_profile` require a `reason`.'
      required: [targetType, targetId, action]
      properties:
        targetType: { $ref: '#/components/schemas/TargetType' }
        targetId: { type: string, format: uuid }
        action: { type: string, enum: [hide, unhide, dismiss, reset_profile] }
        reason: { $ref: '#/components/schemas/ReportReason' }

    ClientMessage:
      type: object
      required: [type]
      properties:
        type: { type: string, enum: [join, leave, ping] }
        channel: { type: string, description: "`post:{id}`, `store:{id}`, or the member's own `user:{id}`." }
        accessToken: { type: string, description: "Identifies the member who joins. Without it, a visitor joins." }
    ServerMessage:
      type: object
      description: '`joined` or `refused` answers a `join`. `post:update` follows any other change to a post or its comments.'
      required: [type]
      properties:
        type: { type: string, enum: [joined, refused, pong, 'post:like', 'post:update', 'comment:new', 'store:update', 'inbox:update'] }
        channel: { type: string, description: "Present on every message but `pong`." }
        code: { $ref: '#/components/schemas/ProblemCode' }
        likeCount: { type: integer, description: "Present on `post:like`." }
