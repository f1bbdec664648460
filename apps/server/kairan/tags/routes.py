from kairan.core.routing import create_blueprint
from kairan.groups.access import get_administered_group, get_readable_group
from kairan.groups.schemas import GroupPath
from kairan.posts.schemas import TagSummary
from kairan.tags import queries, service
from kairan.tags.access import get_writable_tag
from kairan.tags.schemas import AdministeredTagPage, TagPage, TagPath, UpdateTagRequest
from kairan.users.access import get_current_user

blueprint = create_blueprint("tags")


@blueprint.get("/groups/<uuid:group_id>/tags", responses={200: TagPage})
def list_tags(path: GroupPath) -> TagPage:
    """List a group's tags with their post counts, most used first."""
    group = get_readable_group(get_current_user(), path.group_id)
    return TagPage(items=queries.list_tags(group))


@blueprint.get("/admin/groups/<uuid:group_id>/tags", responses={200: AdministeredTagPage})
def list_administered_tags(path: GroupPath) -> AdministeredTagPage:
    """List the tags of a group that the caller administers, most used first."""
    tags = queries.list_tags(get_administered_group(get_current_user(), path.group_id))
    return AdministeredTagPage.model_validate({"items": tags}, from_attributes=True)


@blueprint.patch("/tags/<uuid:tag_id>", responses={200: TagSummary})
def update_tag(path: TagPath, body: UpdateTagRequest) -> TagSummary:
    """Rename or recolor a tag. For the group's managers and HQ admins."""
    tag = get_writable_tag(get_current_user(), path.tag_id)
    service.update_tag(tag, body)
    return TagSummary.model_validate(tag, from_attributes=True)


@blueprint.delete("/tags/<uuid:tag_id>", responses={204: None})
def delete_tag(path: TagPath) -> None:
    """Remove a tag from its group and its posts. The posts remain."""
    service.delete_tag(get_writable_tag(get_current_user(), path.tag_id))
