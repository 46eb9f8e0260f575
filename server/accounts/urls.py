from django.urls import path

from accounts.views import auth, profile

urlpatterns = [
    path("auth/anonymous", auth.GuestSignInView.as_view()),
    path("auth/email/request", auth.EmailCodeView.as_view()),
    path("auth/email/verify", auth.EmailSignInView.as_view()),
    path("auth/provider", auth.ProviderSignInView.as_view()),
    path("auth/providers", auth.ProviderListView.as_view()),
    path("auth/signout", auth.SignOutView.as_view()),
    path("me", profile.ProfileView.as_view()),
]
