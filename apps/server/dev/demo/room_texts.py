"""The conversations of the demo rooms. People are named by their unique first names."""

from typing import NamedTuple

HOUR = 60
DAY = 24 * HOUR


class MessageText(NamedTuple):
    sender: str
    minutes_ago: int
    text: str = ""
    # "photo", or the title of a PDF.
    file: str | None = None
    replies_to_previous: bool = False


class RoomText(NamedTuple):
    name: str | None
    # The first member is the creator.
    members: str
    messages: tuple[MessageText, ...]
    # A member and the number of the latest messages that they have not read.
    unread: tuple[str, int] | None = None
    muted_by: str | None = None


ROOM_TEXTS = (
    RoomText(
        "Weekend crew",
        "Maya Ren Lucía Tom",
        (
            MessageText("Tom", DAY + 95, "Is the market stall on again this week?"),
            MessageText("Maya", DAY + 80, "It is! Same spot by the fountain."),
            MessageText("Maya", DAY + 79, "Directions are at example.com/harbor-market"),
            MessageText("Maya", 49, "Here is the plan for Saturday's market.", "Market stall plan"),
            MessageText("Ren", 43, "I'll bring the crates at 7.", replies_to_previous=True),
            MessageText("Lucía", 14, "@Ren Sato the shelf is ready to pack.", "photo"),
            MessageText("Lucía", 13, "The mugs go in last, please."),
        ),
        unread=("Ren", 2),
    ),
    RoomText(
        None,
        "Ren Maya",
        (
            MessageText("Ren", 2 * HOUR, "Could I take Thursday off? Tom can cover my opening."),
            MessageText("Maya", 54, "Thursday off is fine. Enjoy it!"),
        ),
        unread=("Ren", 1),
    ),
    RoomText(
        None,
        "Lucía Ren",
        (
            MessageText("Ren", DAY + 40, "How did you get the grinder back to 27 seconds?"),
            MessageText("Lucía", DAY, "Two clicks finer. I'll show you on our next shift."),
        ),
    ),
    RoomText(
        "Latte art practice",
        "Ren Priya Hana Yuki Diego",
        (
            MessageText("Ren", 2 * DAY, "Practice after close on Wednesday?"),
            MessageText("Yuki", 2 * DAY - 20, "Yes please, my tulips look like onions."),
            MessageText("Priya", DAY + 2 * HOUR, "The wide mugs from the shelf work best."),
            MessageText("Priya", DAY + 2 * HOUR, file="photo"),
        ),
        muted_by="Ren",
    ),
    RoomText(
        None,
        "Tom Ren",
        (
            MessageText("Tom", 2 * DAY + 30, "All locked up. The milk order is in."),
            MessageText("Ren", 2 * DAY, "Thanks for covering the close"),
        ),
    ),
    RoomText(
        "Morning openers",
        "Maya Ren Samir Nora Elias",
        (
            MessageText("Nora", 4 * DAY + 25, "Does anyone have the latest opening list?"),
            MessageText("Samir", 4 * DAY, file="Opening checklist"),
        ),
    ),
    RoomText(None, "Elias Ren", (MessageText("Elias", 7 * DAY, "See you on Saturday"),)),
    RoomText(
        None,
        "Hana Maya",
        (
            MessageText("Maya", 3 * HOUR, "Welcome, Hana! How is your first day going?"),
            MessageText("Hana", 22, "Really good! Could I shadow on the bar next?"),
        ),
        unread=("Maya", 1),
    ),
    RoomText(
        "Managers' corner",
        "Grace Maya Felix Leila Victor Clara Andre",
        (
            MessageText("Grace", 5 * HOUR, "Next month's visits, for your diaries.", "Visit plan"),
            MessageText("Maya", 4 * HOUR, "The 12th works well for Harbor Street."),
            MessageText("Felix", 70, "Has anyone got spare 12 oz lids until Tuesday?"),
            MessageText("Leila", 61, "Two boxes. Come by any time.", replies_to_previous=True),
        ),
        unread=("Grace", 2),
    ),
    RoomText(
        None,
        "Grace Maya",
        (
            MessageText("Grace", 3 * DAY + 45, "A record Saturday! Please thank the whole team."),
            MessageText("Maya", 3 * DAY, "I will. They earned it."),
        ),
    ),
    RoomText(
        "Spring menu",
        "Grace Daniel Ingrid Kwame",
        (
            MessageText("Grace", DAY + 3 * HOUR, "Which display goes to the stores?"),
            MessageText("Ingrid", DAY + HOUR, "This one tested best.", "photo"),
        ),
    ),
    RoomText(
        None,
        "Daniel Grace",
        (MessageText("Daniel", 35, "The Airport lease is signed."),),
        unread=("Grace", 1),
    ),
)
