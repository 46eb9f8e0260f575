import os

from django.core.asgi import get_asgi_application

from common.asgi import HttpScopeMiddleware
from common.body_limit import BodyLimitMiddleware

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

http_application = HttpScopeMiddleware(BodyLimitMiddleware(get_asgi_application()))

# Imports models, which get_asgi_application() must load first.
from multiplayer.sockets.application import create_application  # noqa: E402

application = create_application(http_application)
