from uuid import uuid4

from kairan.comments import service as comment_service
from kairan.comments.schemas import CreateCommentRequest
from kairan.core.database import db
from kairan.posts.models import Comment


def build_comment_request(**fields):
    return {"clientId": str(uuid4()), "text": "Does this affect the sugar-free one?", **fields}


def create_comment(post, author, **fields):
    request = CreateCommentRequest.model_validate(build_comment_request(**fields))
    return db.session.get_one(Comment, comment_service.create_comment(author, post, request))
