"""An invented café chain, dated relative to the time of seeding."""
