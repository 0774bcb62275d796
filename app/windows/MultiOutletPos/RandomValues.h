#pragma once

#include <winrt/Windows.Security.Cryptography.h>
#include <winrt/Windows.Storage.Streams.h>

#include "NativeModules.h"

// The module behind react-native-get-random-values, which ships no Windows code. Ids depend on it.
REACT_MODULE(RandomValues, L"RNGetRandomValues")
struct RandomValues {
  REACT_SYNC_METHOD(GetRandomBase64, L"getRandomBase64")
  std::string GetRandomBase64(double byteLength) noexcept {
    using winrt::Windows::Security::Cryptography::CryptographicBuffer;
    auto bytes = CryptographicBuffer::GenerateRandom(static_cast<uint32_t>(byteLength));
    return winrt::to_string(CryptographicBuffer::EncodeToBase64String(bytes));
  }
};
