from django.urls import path

from conversation.views import ReplyView

urlpatterns = [path("conversation/replies", ReplyView.as_view())]
