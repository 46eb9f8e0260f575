LANGUAGES = ("en", "es", "fr", "de", "pt", "ru", "uk", "tr", "ar", "hi", "ja", "ko", "zh", "lt")
DEFAULT_LANGUAGE = "en"
