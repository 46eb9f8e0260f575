TOPICS = ("decision", "relationship", "transition", "general")
