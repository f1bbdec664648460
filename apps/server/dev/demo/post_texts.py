"""The texts of the demo posts."""

from typing import NamedTuple


class PostText(NamedTuple):
    title: str
    body: str
    tag_names: tuple[str, ...]


# In the order of `TagColor`, so that a tag has the same color in every store.
TAG_NAMES = (
    "Handover",
    "Menu",
    "Deliveries",
    "Thank you",
    "Safety",
    "Campaign",
    "Training",
    "Lost and found",
)

ALLERGEN_SHEET = PostText(
    "New allergen sheet starts Monday",
    "The hazelnut syrup now contains milk. Please read the new sheet before your next shift. "
    "@Tom Becker will swap the counter cards.",
    ("Safety", "Menu"),
)
FIRE_DRILL = PostText(
    "Fire drill: new meeting point",
    "The meeting point has moved to the bike racks across the street. Whoever is on the till "
    "takes the sign-in sheet with them.",
    ("Safety",),
)
CLOSING_CHECKLIST = PostText(
    "Closing checklist has two new steps",
    "Write down the fridge temperatures and empty the drip trays before you cash up. The new "
    "list is on the stock room door.",
    ("Training",),
)

ROUTINE_POSTS = (
    PostText(
        "Grinder 2 is running coarse",
        "Shots were pulling in 19 seconds, so I went two notches finer. Check it again at "
        "opening. The engineer comes on Thursday.",
        ("Handover",),
    ),
    PostText(
        "Oat milk delivery moved to 6:30",
        "The driver has a new route. Openers, please unlock the back door first and count the "
        "crates before signing.",
        ("Deliveries",),
    ),
    PostText(
        "Retail shelf is restocked",
        "Beans are sorted by roast date, oldest in front. We have six gift mugs left.",
        ("Handover", "Campaign"),
    ),
    PostText(
        "Record Saturday, well done all",
        "612 drinks, and nobody waited more than five minutes. There is cake in the staff fridge.",
        ("Thank you",),
    ),
    PostText(
        "Blue scarf at table 4",
        "Left behind at about three o'clock. It's in the box under the till with today's date.",
        ("Lost and found",),
    ),
    PostText(
        "Dialling in the new blend",
        "Start from 18 g in and 38 g out in 28 seconds. If it tastes sour, go finer before you "
        "change the dose.",
        ("Training", "Menu"),
    ),
    PostText(
        "Card reader 2 needs a restart each morning",
        "Hold the green key for five seconds before the first sale. A replacement is on its way.",
        ("Handover",),
    ),
    PostText(
        "Cardamom buns are back",
        "Twenty-four a day to begin with. They contain almonds, so use the separate tongs.",
        ("Menu",),
    ),
    PostText(
        "Short on large cups until Friday",
        "Two sleeves were crushed in transit. Offer a mug to anyone who is staying in.",
        ("Deliveries", "Handover"),
    ),
    PostText(
        "Double stamps before nine",
        "All next week, every drink before 9:00 earns two stamps. The poster goes in the window "
        "on Sunday evening.",
        ("Campaign",),
    ),
    PostText(
        "Dishwasher filter is clean again",
        "It was blocked with lemon pips. Please scrape the plates before you load them.",
        ("Handover",),
    ),
    PostText(
        "A guest wrote in about us",
        "She came in soaked, and someone brought her a towel and remembered her order. Thank you, "
        "whoever that was.",
        ("Thank you",),
    ),
)

HQ_POSTS = (
    PostText(
        "Store visits for next month",
        "Daniel takes Airport and Central Station, and Ingrid takes the other four. Please agree "
        "on the dates with each manager this week.",
        ("Planning",),
    ),
    PostText(
        "Spring menu tasting",
        "The roastery has three candidates for the spring filter. Come and taste them at ten.",
        ("Menu",),
    ),
)
